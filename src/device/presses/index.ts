export { type Control, usePressGuard } from './pressGuard';
export { reportSwap, spendContact, useSwapStore } from './swaps';
