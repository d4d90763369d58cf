export * from './historyStore';
export * from './liveStore';
export type { HeardSound } from './measurement';
export * from './noticeStore';
export * from './overlayStore';
export * from './permissionStore';
export * from './preferencesStore';
export * from './readingStore';
export * from './startUp';
