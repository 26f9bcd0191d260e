import {calcRecordSchema} from '../../models/CalcRecord';
import {createRecordList} from './recordList';

export const calcRecords = createRecordList('calcRecords', calcRecordSchema);
