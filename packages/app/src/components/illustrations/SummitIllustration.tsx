import summitImage from "../../../assets/illustrations/summit.webp";
import { PanoramaIllustration } from "./PanoramaIllustration";

export function SummitIllustration({ minSkyHeight }: { minSkyHeight: number }) {
  return (
    <PanoramaIllustration source={summitImage} aspectRatio={5 / 2} minSkyHeight={minSkyHeight} />
  );
}
