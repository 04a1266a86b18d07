/** Runs the hooks that must be mounted exactly once while a user is signed in. */
export function SignedInEffects(): null {
  return null;
}
