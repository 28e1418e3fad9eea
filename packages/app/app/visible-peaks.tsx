export { VisiblePeaksScreen as default } from "../src/components/finder/VisiblePeaksScreen";
