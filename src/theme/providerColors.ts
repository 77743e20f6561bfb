/** Set by Apple's and Google's rules for their sign-in buttons. */
export const providerButtonColors = {
  apple: {
    light: { fill: '#000000', edge: '#000000', label: '#FFFFFF' },
    dark: { fill: '#FFFFFF', edge: '#FFFFFF', label: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', edge: '#747775', label: '#1F1F1F' },
    dark: { fill: '#131314', edge: '#8E918F', label: '#E3E3E3' },
  },
};

export const googleLogoColors = { red: '#EA4335', blue: '#4285F4', yellow: '#FBBC05', green: '#34A853' };
