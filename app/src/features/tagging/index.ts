export { useEarningText } from './hooks/useEarningText';
export { summarize } from './hooks/useTagging';
export { useTagMerge } from './hooks/useTagMerge';
export { Availability } from './parts/Availability';
export { TagPicker } from './parts/TagPicker';
