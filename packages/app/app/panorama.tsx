export { PanoramaScreen as default } from "../src/components/finder/PanoramaScreen";
