export interface PhoneSize {
  width: number;
  height: number;
  insets: {top: number; bottom: number};
}

/** The smallest supported screen: a status bar and no home bar. */
export const SMALL_PHONE: PhoneSize = {width: 320, height: 568, insets: {top: 20, bottom: 0}};

/** A screen with a notch and a home bar. */
export const REGULAR_PHONE: PhoneSize = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
