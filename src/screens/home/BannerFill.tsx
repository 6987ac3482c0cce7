import { GradientFill } from '../../components/GradientFill';

/** The background that the pinned bar and the banner share, so that the two read as one. */
export function BannerFill() {
  return <GradientFill isHorizontal from="bannerStart" to="bannerEnd" />;
}
