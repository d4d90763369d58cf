export * from './useLeftSaves';
export * from './WaitingSave';
