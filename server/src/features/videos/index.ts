export { addLikes, changeCounts, type CountChange, removeLikes } from './counts';
export { likes, productTags, videos, videoStats } from './tables';
