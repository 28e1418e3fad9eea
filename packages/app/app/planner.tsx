export { PlannerScreen as default } from "../src/components/planner/PlannerScreen";
