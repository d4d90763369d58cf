export * from './PermissionGate';
