export * from './auth';
export * from './catalog';
export * from './members';
export * from './products';
export * from './stock';
export * from './stores';
export * from './sync';
