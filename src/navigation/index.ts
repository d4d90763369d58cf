export * from './RootNavigation';
