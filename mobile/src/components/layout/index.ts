export * from './Backdrop';
export * from './Loaded';
export * from './PagedList';
export * from './Screen';
export * from './StatusBanner';
export * from './TabScreen';
