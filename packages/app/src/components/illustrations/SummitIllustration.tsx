import summitImage from "../../../assets/illustrations/summit.webp";
import { TerrainIllustration } from "./TerrainIllustration";

export function SummitIllustration({ minSkyHeight }: { minSkyHeight: number }) {
  return (
    <TerrainIllustration source={summitImage} aspectRatio={5 / 2} minSkyHeight={minSkyHeight} />
  );
}
