/** True where the phone app may be installed beside this build. This is the phone app itself. */
export function canOfferPhoneApp(): boolean {
  return false;
}
