import {savedRegionSchema} from '../../models/SavedRegion';
import {createRecordList} from './recordList';

export const savedRegions = createRecordList('savedRegions', savedRegionSchema);
