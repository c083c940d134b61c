export function canOfferPhoneApp(): boolean {
  return window.matchMedia('(pointer: coarse)').matches;
}
