/** Real places with approximate coordinates. The identifiers are not GeoNames' own. */

const COUNTRY_NAMES = {
	AT: "Austria",
	AU: "Australia",
	CA: "Canada",
	CH: "Switzerland",
	DE: "Germany",
	ES: "Spain",
	FI: "Finland",
	FR: "France",
	GB: "United Kingdom",
	GR: "Greece",
	HR: "Croatia",
	IE: "Ireland",
	IN: "India",
	IT: "Italy",
	NL: "The Netherlands",
	NO: "Norway",
	PL: "Poland",
	PT: "Portugal",
	US: "United States",
	ZA: "South Africa",
};

/** Region name: country code, time zone, abbreviation. */
const REGIONS = {
	Andalusia: ["ES", "Europe/Madrid"],
	Attica: ["GR", "Europe/Athens"],
	Bavaria: ["DE", "Europe/Berlin"],
	Bern: ["CH", "Europe/Zurich"],
	Brittany: ["FR", "Europe/Paris"],
	California: ["US", "America/Los_Angeles", "CA"],
	Connecticut: ["US", "America/New_York", "CT"],
	England: ["GB", "Europe/London"],
	Faro: ["PT", "Europe/Lisbon"],
	Florida: ["US", "America/New_York", "FL"],
	"Himachal Pradesh": ["IN", "Asia/Kolkata"],
	Illinois: ["US", "America/Chicago", "IL"],
	Istria: ["HR", "Europe/Zagreb"],
	Lapland: ["FI", "Europe/Helsinki"],
	"Łódź Voivodeship": ["PL", "Europe/Warsaw"],
	Montana: ["US", "America/Denver", "MT"],
	Munster: ["IE", "Europe/Dublin"],
	"New South Wales": ["AU", "Australia/Sydney", "NSW"],
	"New York": ["US", "America/New_York", "NY"],
	"North Holland": ["NL", "Europe/Amsterdam"],
	Ontario: ["CA", "America/Toronto", "ON"],
	Oregon: ["US", "America/Los_Angeles", "OR"],
	Scotland: ["GB", "Europe/London"],
	Troms: ["NO", "Europe/Oslo"],
	Tyrol: ["AT", "Europe/Vienna"],
	Veneto: ["IT", "Europe/Rome"],
	Wales: ["GB", "Europe/London"],
	"Western Cape": ["ZA", "Africa/Johannesburg"],
};

/** Name, district, region, latitude, longitude, weather scenario; in search rank order. */
const PLACE_ROWS = [
	["Lakeside", "Cumbria", "England", 54.28, -2.96, "changeable"],
	["Lakeside", "San Diego", "California", 32.86, -116.92, "hot"],
	["Lakeside", "Clay", "Florida", 30.13, -81.77, "thunderstorm"],
	["Lakeside", "Flathead", "Montana", 48.02, -114.22, "snow"],
	["Lakeside", "Coos", "Oregon", 43.58, -124.18, "heavyRain"],
	["Lakeside", "Oxford County", "Ontario", 43.21, -81.01, "calm"],
	["Lakeside", "Cape Town", "Western Cape", -34.09, 18.46, "gale"],
	["Chicago", "Cook", "Illinois", 41.85, -87.65, "gale"],
	["Munich", "Upper Bavaria", "Bavaria", 48.14, 11.58, "thunderstorm"],
	["Athens", null, "Attica", 37.98, 23.73, "hot"],
	["Łódź", null, "Łódź Voivodeship", 51.77, 19.47, "calm"],
	["Windsor", "Essex County", "Ontario", 42.3, -83.02, "calm"],
	["Windsor Castle", "Berkshire", "England", 51.48, -0.6, "fog"],
	["Windsor", "Berkshire", "England", 51.48, -0.61, "fog"],
	["Windsor", "Hartford", "Connecticut", 41.85, -72.64, "changeable"],
	["Windsor", "Sonoma", "California", 38.55, -122.82, "hot"],
	["Bathurst", null, "New South Wales", -33.42, 149.58, "hot"],
	["Bath", "Somerset", "England", 51.38, -2.36, "calm"],
	["White Plains", "Westchester", "New York", 41.03, -73.76, "calm"],
	["Keswick", "Cumbria", "England", 54.6, -3.13, "heavyRain"],
	["Windermere", "Cumbria", "England", 54.38, -2.91, "changeable"],
	["St Ives", "Cornwall", "England", 50.21, -5.49, "calm"],
	["Whitby", "North Yorkshire", "England", 54.49, -0.61, "fog"],
	["Fort William", "Highland", "Scotland", 56.82, -5.11, "heavyRain"],
	["Durness", "Highland", "Scotland", 58.57, -4.75, "gaps"],
	["Betws-y-Coed", "Conwy", "Wales", 53.09, -3.8, "changeable"],
	["Llanfairpwllgwyngyll", "Anglesey", "Wales", 53.22, -4.2, "gale"],
	["Killarney", "Kerry", "Munster", 52.06, -9.52, "changeable"],
	["Zandvoort", null, "North Holland", 52.37, 4.53, "gale"],
	["Saint-Malo", "Ille-et-Vilaine", "Brittany", 48.65, -2.01, "changeable"],
	["Garmisch-Partenkirchen", "Upper Bavaria", "Bavaria", 47.49, 11.1, "snow"],
	["Innsbruck", null, "Tyrol", 47.26, 11.39, "thunderstorm"],
	["Interlaken", "Interlaken-Oberhasli", "Bern", 46.68, 7.87, "calm"],
	["Lazise", "Verona", "Veneto", 45.51, 10.73, "thunderstorm"],
	["Rovinj", null, "Istria", 45.08, 13.64, "calm"],
	["Tarifa", "Cádiz", "Andalusia", 36.01, -5.61, "gale"],
	["Lagos", null, "Faro", 37.1, -8.67, "hot"],
	["Tromsø", null, "Troms", 69.65, 18.96, "snow"],
	["Inari", null, "Lapland", 68.91, 27.03, "gaps"],
	["Manali", "Kullu", "Himachal Pradesh", 32.26, 77.17, "calm"],
];

/** Names that match in every language. */
const ALIASES = { Munich: ["München"], Athens: ["Athina"] };

const LOCALIZED_NAMES = {
	Munich: { de: "München", it: "Monaco di Baviera", el: "Μόναχο" },
	Athens: { de: "Athen", fr: "Athènes", el: "Αθήνα" },
};

export const FAKE_PLACES = PLACE_ROWS.map(
	([placeName, district, region, lat, lon, scenario], index) => {
		const [countryCode, timeZone, regionCode] = REGIONS[region];
		return {
			place: {
				geonameId: index + 1,
				placeName,
				lat,
				lon,
				timeZone,
				countryCode,
				country: COUNTRY_NAMES[countryCode],
				region,
				district,
				subdistricts: [],
			},
			regionCode,
			aliases: ALIASES[placeName] ?? [],
			localizedNames: LOCALIZED_NAMES[placeName] ?? {},
			scenario,
		};
	},
);
