export { comeBack, openPage } from './buyer';
export { startGateway, webhookOf } from './gateway';
export { balanceOf, type Choice, type Fault, type StandIn, type Step } from './stand-in';
export { startWallet } from './wallet';
