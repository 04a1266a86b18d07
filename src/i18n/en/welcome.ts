export const welcome = {
  appName: 'Komshu',
  headline: 'Good things are',
  headlineAccent: 'next door.',
  subtitle: 'Swap or give away what you no longer use. Save money, waste less, pay no fees.',
  continueWithGoogle: 'Continue with Google',
  consent:
    'By continuing you confirm that you are 18 or older and accept the Terms and Privacy Policy.',
  offline: "You're offline. Reconnect to sign in.",
  googleErrors: {
    play_services_missing:
      'Signing in needs Google Play services. Install or update them, then try again.',
    network: "We couldn't reach Google. Check your connection and try again.",
    unknown: "Google sign-in didn't work. Please try again.",
  },
};
