export * from './failure-text';
export * from './i18n';
