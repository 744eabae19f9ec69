const list = (text: string) => text.trim().split(/,\s+/);

/** Kinds of tool by category, the commonest first. */
export const KINDS: Record<string, string[]> = {
  Drills: list(`Hammer drill, Impact driver, Drill driver, Rotary hammer, Impact wrench, Core drill,
    Right angle drill, Magnetic drill press, Screw gun, Earth auger, Paddle mixer`),
  Saws: list(`Circular saw, Reciprocating saw, Mitre saw, Jigsaw, Table saw, Band saw, Track saw,
    Tile saw, Chainsaw, Cut-off saw, Oscillating multi-tool, Sierra de banda`),
  "Hand tools": list(`Shovel, Sledgehammer, Pry bar, Pipe wrench, Bolt cutter, Torque wrench,
    Socket set, Wheelbarrow, Pickaxe, Chisel set, Tin snips, Bar clamp, Rivet gun, Mallet`),
  Measuring: list(`Level, Rotary laser, Line laser, Tape measure, Distance meter, Grade rod,
    Total station, Moisture meter, Thermal camera, Stud finder, Theodolite, Nivel láser`),
  Ladders: list(`Step ladder, Extension ladder, Platform ladder, Scaffold frame, Work platform,
    Scaffold plank, Drywall stilts, Sawhorse, Échelle télescopique`),
  "Power and air": list(`Battery, Charger, Generator, Compressor, Cord reel, Extension cord,
    Air hose, Spider box, Inverter, Transformer`),
  Fastening: list(`Framing nailer, Finish nailer, Brad nailer, Roofing nailer, Stapler,
    Powder-actuated gun, Rebar tier, Flooring nailer`),
  Grinders: list(`Angle grinder, Orbital sander, Belt sander, Die grinder, Drywall sander,
    Planer, Router, Polisher, Wall chaser, Scarifier`),
  Concrete: list(`Jackhammer, Plate compactor, Concrete mixer, Concrete vibrator, Power trowel,
    Bull float, Screed, Rammer, Rebar bender, Grout pump`),
  Plumbing: list(`Press tool, Pipe threader, Drain snake, Tubing cutter, Inspection camera,
    Submersible pump, Brazing torch, Expansion tool`),
  Electrical: list(`Multimeter, Conduit bender, Fish tape, Cable puller, Crimper, Knockout punch,
    Clamp meter, Circuit tracer, Label printer`),
  Welding: list(`Stick welder, MIG welder, Plasma cutter, Welding helmet, Rod oven, Regulator`),
  Lifting: list(`Chain hoist, Pallet jack, Panel lift, Bottle jack, Winch, Sling, Hand truck`),
  Safety: list(`Harness, Lanyard, Gas detector, Respirator, Fire extinguisher, Roof anchor`),
  Site: list(`Work light, Shop vacuum, Heater, Dehumidifier, Air scrubber, Pressure washer,
    Gang box, Two-way radio, Blower, Paint sprayer`),
  Consumables: list(`Deck screws, Saw blades, Caulk, Framing nails, Wedge anchors, Grinding discs,
    Masonry bits, Marking paint, Gloves, Tie wire`),
};

export const QUALIFIERS = list(`cordless, corded, brushless, compact, heavy-duty, pneumatic, diesel,
  hydraulic, fibreglass, aluminium, spare, rental, kit, 12V, 18V, 20V, 36V, 60V, 110V, ½ in,
  3/8 in, 7-1/4 in, 10 in, 14", 6 ft, 8 ft, 24 ft, 100 ft, 5 kW, SDS-plus, SDS-max`);

export const BRANDS = list(`DeWalt, Milwaukee, Makita, Bosch, Hilti, Ridgid, Metabo, Ryobi, Honda,
  Werner, Stanley, Klein, Festool, Stihl, Husqvarna, Wacker Neuson, Paslode, Senco, Bostitch,
  Leica, Topcon, Stabila, Fluke, Greenlee, Lincoln, Miller, Generac, Kärcher, Würth, Fein, Skil,
  Irwin, Knipex, Estwing, Graco, Multiquip, Marshalltown, Louisville, Spectra, Mafell`);

export const FIRST_NAMES = list(`Ana, José, Marcus, Priya, Tom, Zoë, Wei, Fatima, Luis, Grace, Owen,
  Renée, Dmitri, Keisha, Hank, Sofía, Tariq, Ingrid, Caleb, Mei`);

export const LAST_NAMES = list(`Reyes, Muñoz, O'Brien, Nguyen, Kowalski, Okafor, Schröder, Patel,
  Johnson, Haddad, Lindqvist, Tanaka, Dubois, García, McAllister, Petrov, Rossi, Kim, Walker,
  Silva, Cohen, Begay, Van Dyke`);

export const PLACES =
  list(`Harbor, Mill Street, Cedar Ridge, Lakeside, Northgate, Riverside, Summit,
  Oak Hollow, Union Square, Westfield, Granite Bay, Fairview, Juniper, Kingsway, Elm Park, Cañada,
  Bridgeport`);

export const BUILDINGS = list(`Clinic, School, Lofts, Warehouse, Library, Garage, Tower, Depot,
  Hotel, Plaza, Substation, Stadium, Terminal`);
