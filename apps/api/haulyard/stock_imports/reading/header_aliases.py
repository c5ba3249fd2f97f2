"""Column names seen in dealer systems, hand-made sheets, and Meta and Google vehicle feeds."""

from haulyard.stock_imports.reading.fields import ImportField

# Each value is (primary aliases, fallback aliases), comma separated. A column matched by a
# fallback alias is used only when no column matches a primary alias of the same field.
# "number" also stands for "no", "nr", "num" and "#".
HEADER_ALIASES: dict[ImportField, tuple[str, str]] = {
    ImportField.LISTING_ID: ("haulyard id", ""),
    ImportField.STOCK_NUMBER: (
        "stock number, stock id, stock code, stock ref, stk, stk number, sku, unit number",
        "stock, id, ref, ref number, reference, reference number, our ref, code, item code,"
        " item number, product code, fleet number, asset number, asset id, plant number,"
        " lot, lot number, inventory number, inventory id, listing id, tag, tag number,"
        " number, variant sku",
    ),
    ImportField.VIN: (
        "vin, vin number, vin chassis, vin chassis number, chassis vin, vin serial,"
        " vin serial number, vehicle identification number",
        "chassis, chassis number, serial, serial number",
    ),
    ImportField.TITLE: (
        "title, heading, headline, ad title, listing title, make model, make and model,"
        " year make model, year make and model",
        "name, vehicle, truck, trailer, unit, item, product, listing, equipment, asset",
    ),
    ImportField.MAKE: ("make, manufacturer, brand, marque, mfr, mfg, manuf", "franchise, oem"),
    ImportField.MODEL: ("model, model description, model desc", "model number, model code, family"),
    ImportField.VARIANT: ("variant, trim, badge, sub model, trim level", "series, version"),
    ImportField.YEAR: (
        "year, yr, build year, year built, yom, year of manufacture, manufacture year",
        "model year, my, built, build, build date, date built, compliance, compliance date,"
        " compliance year, date of manufacture, manufacture date, dom, first registered",
    ),
    ImportField.BODY: (
        "body, body type, body style, category, subcategory, sub type, type, group, class,"
        " body desc, body description, product group, product type,"
        " part type, part group, part category, categories",
        "style, section, department, segment",
    ),
    ImportField.CONDITION: (
        "new used, used new, new or used, n u, nu, new used demo, stock type, state of vehicle,"
        " inventory type",
        "condition, cond",
    ),
    ImportField.STATUS: ("status, stock status, sale status, availability", "sold"),
    ImportField.GST: (
        "gst, gst status, gst type, gst included, includes gst, price includes gst, gst inclusive,"
        " gst treatment, price type, tax, tax status",
        "",
    ),
    ImportField.POA: ("poa, is poa, price on application", ""),
    ImportField.CURRENCY: ("currency, currency code, price currency, ccy", ""),
    ImportField.ODOMETER_KM: (
        "odometer, odo, km, kms, klm, klms, ks, kilometres, kilometers, kilometre, mileage,"
        " milage, mileage value, odometer reading, odo reading, km hrs, kms hrs, km hours,"
        " kms hours, hrs km, hrs kms, hours km, hours kms, odometer hours, kms travelled",
        "speedo, hubo, hubodometer, hub km, hub kms, meter, meter reading, usage",
    ),
    ImportField.ODOMETER_MILES: ("miles", ""),
    ImportField.ODOMETER_UNIT: ("mileage unit, odometer unit, odo unit, odometer type", ""),
    ImportField.HOURS: ("hours, hrs, engine hours, engine hrs, hour meter", ""),
    ImportField.LOCATION: (
        "suburb, town, city, locality, suburb town, town city, address city",
        "location, loc, located, located at, branch, yard, depot, site, address, where",
    ),
    ImportField.POSTCODE: ("postcode, postal code, pcode, zip, zip code, address postal code", ""),
    ImportField.REGION: ("state, region, state region, province, address region", ""),
    ImportField.COUNTRY: ("country, country code, address country", ""),
    ImportField.DESCRIPTION: (
        "description, long description, full description, web description, ad text, ad copy,"
        " advert text, advertising comments, web comments, dealer comments, seller comments",
        "desc, comments, comment, notes, details, remarks, features, info, information,"
        " short description, sales description, body html, specs, specifications",
    ),
    ImportField.GVM: ("gvm, gvw, gvwr, gross vehicle mass", ""),
    ImportField.GCM: ("gcm, gcw, gcwr, gross combination mass", ""),
    ImportField.ATM: ("atm, aggregate trailer mass", ""),
    ImportField.AXLE_CONFIGURATION: (
        "axle configuration, axle config, drive configuration, drive config, wheel configuration",
        "drive, drive type, drivetrain, config, configuration, axles, axle",
    ),
    ImportField.TRANSMISSION: ("transmission, trans, gearbox, transmission type, g box", ""),
    ImportField.POWER_HP: ("hp, bhp, horsepower, power, engine power, engine hp", ""),
    ImportField.POWER_KW: ("kw, kilowatts, engine kw", ""),
    ImportField.REGISTRATION_EXPIRY: (
        "rego expiry, rego exp, rego due, reg expiry, reg exp, registration expiry,"
        " rego expiry date, registration expiry date, registered until",
        "",
    ),
    ImportField.PART_NAME: ("part name, part description, part desc", "part"),
    ImportField.PART_NUMBER: (
        "part number, p n, part code, mpn, manufacturer part number",
        "oem number, oe number, oem part number",
    ),
    ImportField.FITS_MAKES: (
        "fits, fits make, fits makes, fitment, suits, to suit, application, applications,"
        " compatible with, compatibility",
        "",
    ),
}

# The specification name that buyers see, and its aliases.
SPECIFICATION_ALIASES = {
    "Registration number": "rego, rego number, reg, reg number, registration, registration number,"
    " plate, plate number, number plate",
    "Engine": "engine, engine make, engine model, engine type, motor",
    "Fuel": "fuel, fuel type",
    "Colour": "colour, color, exterior colour, exterior color",
    "Cab": "cab, cab type, cabin",
    "Suspension": "suspension, susp, rear suspension",
    "Tare (kg)": "tare, tare kg, tare weight, tare mass",
    "Emission standard": "emissions, emission standard, euro, euro rating",
    "Wheelbase": "wheelbase",
    "Length": "length, body length, deck length, tray length",
    "Pallets": "pallets, pallet count, pallet spaces",
    "Capacity": "capacity",
    "Gears": "gears",
    "Coupling": "coupling",
    "Crane": "crane",
    "Tail lift": "tail lift",
    "Hydraulics": "hydraulics",
    "Roadworthy": "roadworthy, rwc",
    "CoF/WoF expiry": "cof, cof exp, cof expiry, wof, wof exp, wof expiry, cof wof",
    "GVM/GCM": "gvm gcm",
    "Warranty": "warranty",
}

# A column is dropped on reading when its name holds one of these words or phrases.
PRIVATE_PHRASES = (
    "cost, costs, costing, cogs, wholesale, whsl, wsale, w sale, margin, margins, profit, gp,"
    " markup, mark up, floorplan, floor plan, bailment, stand in, siv, book value, book price,"
    " wdv, written down, purchase, purchases, purchased, bought,"
    " buy price, buy in, buying, paid, owes, owing,"
    " payout, invoice, landed, recon, reconditioning, commission, reserve, trade price,"
    " trade value, trade in, trade ex, trade inc, dealer price, ws price, w s price, floor price,"
    " min price, minimum price, bottom line, lowest price, customer, buyer, owner name, supplier,"
    " consignor, internal, private, confidential"
)
# These are private only as a whole name: "Floor length" is not.
PRIVATE_NAMES = "trade, buy, book, ws, floor, net, nett, owner"
