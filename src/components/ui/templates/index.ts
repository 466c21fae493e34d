export * from './FormLayout';
export * from './ListLayout';
export * from './ScrollLayout';
