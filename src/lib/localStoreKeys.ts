/** Where the stand-in for an app store keeps what a real one would keep on its servers. */
export const LOCAL_STORE_KEYS = { premium: 'local-store/premium', outcome: 'local-store/outcome' } as const;
