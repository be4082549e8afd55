export * from './widgetSnapshot.ts';
