/* global document */
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {name} from '../app.json';
import '../index';
import {deviceLanguage} from '../services/language';

// As on a phone. Otherwise the Tab key reaches the tabs that are out of sight.
enableScreens();
document.documentElement.lang = deviceLanguage();
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
