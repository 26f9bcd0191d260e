/* global document */
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import '../index';
import {deviceLanguage} from '../services/language';

document.documentElement.lang = deviceLanguage();
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
