export { RegionsScreen as default } from "../src/components/regions/RegionsScreen";
