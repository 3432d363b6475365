export interface Interstitial {
  /** Resolves once the ad is on screen. */
  show(): Promise<void>;
}

/** An ad network. Loading is separate from showing, so that a late ad can be dropped. */
export interface AdSlot {
  /** Resolves with null if the network has no ad. */
  loadInterstitial(): Promise<Interstitial | null>;
}
