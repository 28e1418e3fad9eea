export { AttributionsScreen as default } from "../src/components/legal/AttributionsScreen";
