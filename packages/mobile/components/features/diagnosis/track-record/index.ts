export { SignalTrackRecord } from './SignalTrackRecord';
export { TrackRecordLine } from './TrackRecordLine';
export { TrackRecordView } from './TrackRecordView';
