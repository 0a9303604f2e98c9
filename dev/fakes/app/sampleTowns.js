import { parseTownList } from "../../../src/utils/townList";

/** An excerpt of src/assets/towns.tsv, which Jest cannot load as an asset. */
export const SAMPLE_TOWNS = parseTownList(`
#US	Maine	ME	America/New_York
4975802	Portland	43.657	-70.259	66881
#US	Oregon	OR	America/Los_Angeles
5746545	Portland	45.523	-122.676	652503
5750162	Salem	44.943	-123.035	164549
5713376	Beaverton	45.487	-122.804	96577
#US	Washington	WA	America/Los_Angeles
5814616	Vancouver	45.639	-122.661	172860
5809844	Seattle	47.606	-122.332	737015
#US	Massachusetts	MA	America/New_York
4930956	Boston	42.358	-71.06	675647
#US	Texas	TX	America/Chicago
4671654	Austin	30.267	-97.743	931830
#US	Colorado	CO	America/Denver
5419384	Denver	39.739	-104.985	715522
#US	Illinois	IL	America/Chicago
4887398	Chicago	41.85	-87.65	2696555
4250542	Springfield	39.802	-89.644	116565
#CA	Ontario	ON	America/Toronto
6167865	Toronto	43.7	-79.416	2600000
`);
