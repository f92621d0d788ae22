// A payment provider that is down, so that a cancelled order's refund stays owed.
const fail = () => Promise.reject(new Error('The provider is down'));

export default { lookUp: fail, refund: fail, readCallback: fail };
