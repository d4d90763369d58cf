export * from './historyStore';
export * from './liveStore';
export * from './noticeStore';
export * from './overlayStore';
export * from './permissionStore';
export * from './preferencesStore';
export * from './readingStore';
export * from './startUp';
