import { customerRoutes } from "../screens/signed-in/Customers/routes";
import { homeRoutes } from "../screens/signed-in/Home/routes";
import { moreRoutes } from "../screens/signed-in/More/routes";

/**
 * Every screen, as `{ name, component, areas, help, isInitial?, tab?, getPrefetchQueries? }`.
 * `areas` lists the results of `getArea` in which the route exists.
 */
export const routes = [...homeRoutes, ...moreRoutes, ...customerRoutes];
