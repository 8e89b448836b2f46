import { describeFolder } from "../support/describeFolder";

describeFolder("screens/app");
