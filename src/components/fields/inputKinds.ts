export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;
export const IDENTIFIER_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;
