export * from './accounts';
export * from './appointments';
export * from './customers';
export * from './listings';
export * from './mailed-codes';
export * from './notices';
export * from './points';
export * from './shops';
export * from './streets';
export * from './team';

export * from './waitlist';
