export { Availability } from './parts/Availability';
export { TagPicker } from './parts/TagPicker';
