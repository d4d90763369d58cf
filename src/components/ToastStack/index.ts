export * from './ToastStack';
