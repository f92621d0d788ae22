export { useEarningText } from './hooks/useEarningText';
export { summarize } from './hooks/useTagging';
export { Availability } from './parts/Availability';
export { TagPicker } from './parts/TagPicker';
