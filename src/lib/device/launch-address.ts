export type Redirect = (launch: { path: string; initial: boolean }) => string;

/** Lets `redirect` choose the first screen before the router starts. A phone does that through `app/+native-intent`. */
export function steerLaunch(_redirect: Redirect): void {}
