import { Redirect } from "expo-router";

// An address that leads nowhere opens the Dashboard.
const NotFoundRoute = () => <Redirect href="/" />;

export default NotFoundRoute;
