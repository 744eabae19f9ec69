import { minutesAgo, workdaysAgo } from "./calendar";
import { site } from "./company";
import {
  answered,
  correctedCost,
  correctedHolder,
  counted,
  failedInspection,
  handedTo,
  type Happening,
  noted,
  rented,
  reported,
  returned,
  returnedToVendor,
  sentTo,
  serviced,
  tagged,
} from "./happening";

const FRAMING_LOAD: Happening = [
  minutesAgo(25),
  "tom",
  sentTo("cedar-ridge", { batchId: "framing-load", comment: "For the second floor." }),
];

const MARCOS_LOAD: Happening = [
  minutesAgo(150),
  "priya",
  handedTo("marco", "harbor-clinic", { batchId: "marcos-load" }),
];

/** What happened to each tool, in the order that the server heard of it. */
export const HISTORIES: Record<string, Happening[]> = {
  sledgehammer: [[workdaysAgo(4, 7, 20), "marco", tagged("QR-0017")]],
  "hammer-drill": [
    [workdaysAgo(14, 6, 48), "tom", handedTo("tom", "main-yard")],
    [workdaysAgo(11, 15, 20), "tom", noted("The battery with red tape only holds half a charge.")],
    [workdaysAgo(9, 14, 5), "dana", serviced("repair", "New chuck fitted.", 6450)],
    [workdaysAgo(7, 7, 2), "marco", handedTo("marco", "main-yard", { comment: "Runs true now." })],
    [workdaysAgo(3, 15, 34), "marco", sentTo("mill-street", { photoCount: 2 })],
    [
      minutesAgo(12),
      "priya",
      sentTo("harbor-clinic", {
        comment: "Side handle is cracked.",
        looks: "damagedHammerDrill",
        photoCount: 2,
      }),
    ],
    [minutesAgo(11), "priya", reported("broken", "It twists out of your hand.")],
  ],
  "work-light-2": [[workdaysAgo(1, 15, 40), "marco", reported("not_here", "It's not in my van.")]],
  "circular-saw": [
    [workdaysAgo(13, 7, 10), "keisha", sentTo("cedar-ridge")],
    [workdaysAgo(6, 11, 45), "keisha", noted("The rip fence is in the lid of the case.")],
    [workdaysAgo(2, 7, 25), "keisha", handedTo("marco", "mill-street", { comment: "New blade." })],
    [workdaysAgo(2, 7, 40), "marco", answered("here")],
    [minutesAgo(35), "marco", serviced("inspection", "Guard and brake are sound.")],
  ],
  generator: [
    [workdaysAgo(15, 6, 35), "jose", sentTo("northgate-garage", { comment: "Tank is full." })],
    [workdaysAgo(6, 16, 10), "jose", sentTo("main-yard")],
    [workdaysAgo(5, 9, 30), "dana", serviced("other", "Oil and filter at 300 hours.", 42000)],
    [workdaysAgo(4, 8, 15), "dana", correctedCost(4200)],
    [minutesAgo(125), "tom", sentTo("mill-street", { photoCount: 3 })],
  ],
  "rotary-laser": [
    [workdaysAgo(10, 13, 0), "dana", serviced("calibration", "Within 1/16 in at 100 ft.", 12000)],
    [
      minutesAgo(70),
      "marco",
      sentTo("harbor-clinic", { isRequest: true, comment: "For the ceiling grid.", photoCount: 2 }),
    ],
  ],
  "rotary-laser-2": [
    [workdaysAgo(12, 7, 40), "priya", handedTo("priya", "main-yard")],
    [workdaysAgo(2, 10, 15), "priya", serviced("repair", "Won't level. At the dealer.", 28500)],
  ],
  "reciprocating-saw": [
    [workdaysAgo(11, 7, 5), "tom", sentTo("mill-street")],
    [workdaysAgo(4, 10, 0), "keisha", handedTo("keisha", "cedar-ridge")],
    [
      workdaysAgo(4, 9, 0),
      "jose",
      handedTo("jose", "northgate-garage", {
        comment: "Cutting out pipe in the basement.",
        from: site("mill-street"),
        synced: workdaysAgo(4, 15, 0),
      }),
    ],
  ],
  jackhammer: [
    [workdaysAgo(10, 6, 55), "jose", sentTo("mill-street", { comment: "Both chisels with it." })],
    [
      workdaysAgo(1, 15, 40),
      "jose",
      sentTo("northgate-garage", { comment: "Left on level B2.", synced: minutesAgo(205) }),
    ],
  ],
  "mitre-saw": [
    [workdaysAgo(12, 8, 15), "tom", sentTo("cedar-ridge", { comment: "Stand goes with it." })],
    [workdaysAgo(1, 9, 10), "marco", sentTo("harbor-clinic", { isRequest: true })],
  ],
  "framing-nailer": [
    [workdaysAgo(13, 7, 12), "keisha", sentTo("cedar-ridge")],
    [workdaysAgo(8, 12, 30), "tom", noted("Jams below 90 psi. Oil it every morning.")],
    [workdaysAgo(1, 8, 20), "keisha", handedTo("keisha", "main-yard", { isRequest: true })],
  ],
  compressor: [
    [workdaysAgo(13, 7, 14), "keisha", sentTo("cedar-ridge")],
    [workdaysAgo(1, 16, 25), "tom", returned({ comment: "Drained, and the hose is coiled." })],
  ],
  "plate-compactor": [
    [workdaysAgo(15, 8, 10), "dana", rented("Northside Equipment", 1)],
    [workdaysAgo(9, 6, 40), "jose", sentTo("northgate-garage", { photoCount: 2 })],
    [workdaysAgo(3, 13, 50), "jose", serviced("inspection", "Belt tightened, oil topped up.")],
    [workdaysAgo(1, 16, 50), "jose", returnedToVendor()],
  ],
  "plate-compactor-2": [
    [
      workdaysAgo(2, 9, 20),
      "dana",
      correctedHolder(site("truck-4"), "José says that it has been on the truck all week."),
    ],
  ],
  "shop-vacuum-2": [[workdaysAgo(4, 6, 45), "jose", sentTo("truck-4")]],
  "concrete-mixer": [
    [workdaysAgo(15, 8, 5), "dana", rented("Valley Rentals", 9)],
    [workdaysAgo(8, 14, 45), "dana", sentTo("mill-street", { comment: "Lakeside is finished." })],
  ],
  "angle-grinder": [
    [workdaysAgo(5, 12, 10), "keisha", handedTo("marco", "harbor-clinic", { backInDays: 0 })],
    [workdaysAgo(5, 12, 25), "marco", answered("here")],
  ],
  "stolen-generator": [[workdaysAgo(14, 6, 55), "jose", sentTo("northgate-garage")]],
  "stolen-saw": [[workdaysAgo(13, 7, 20), "jose", sentTo("northgate-garage")]],
  "old-grinder": [
    [workdaysAgo(7, 10, 20), "tom", serviced("inspection", "Bearings are gone. Not worth fixing.")],
    [
      workdaysAgo(7, 13, 15),
      "jose",
      sentTo("northgate-garage", { wasRetired: true, synced: workdaysAgo(7, 16, 30) }),
    ],
  ],
  "circular-saw-3": [MARCOS_LOAD],
  "impact-driver-4": [MARCOS_LOAD],
  "work-light-3": [MARCOS_LOAD],
  "reciprocating-saw-3": [
    [workdaysAgo(1, 7, 15), "priya", handedTo("marco", "mill-street")],
    [workdaysAgo(1, 12, 40), "marco", answered("not_here")],
  ],
  "circular-saw-2": [FRAMING_LOAD],
  "framing-nailer-2": [FRAMING_LOAD],
  "ladder-2": [FRAMING_LOAD],
  "generator-2": [
    [workdaysAgo(15, 8, 0), "dana", rented("Valley Rentals", -2)],
    [workdaysAgo(1, 7, 50), "jose", sentTo("northgate-garage", { isRequest: true })],
  ],
  "work-light": [
    [workdaysAgo(7, 6, 30), "priya", sentTo("northgate-garage")],
    [minutesAgo(240), "jose", handedTo("priya", "harbor-clinic", { atId: "harbor-clinic" })],
  ],
  "shop-vacuum": [
    [workdaysAgo(3, 14, 0), "priya", handedTo("marco", "harbor-clinic", { backInDays: -1 })],
  ],
  "drill-driver": [
    [workdaysAgo(12, 7, 20), "jose", serviced("inspection", "Chuck and case are good.")],
  ],
  "hammer-drill-2": [
    [workdaysAgo(1, 7, 10), "jose", failedInspection("The clutch doesn't release.")],
  ],
  ladder: [[workdaysAgo(5, 7, 45), "priya", serviced("inspection", "Rails and feet are good.")]],
  "deck-screws": [
    [workdaysAgo(10, 15, 30), "tom", counted("used", -6)],
    [workdaysAgo(4, 15, 45), "keisha", counted("used", -5)],
    [minutesAgo(95), "keisha", counted("used", -4)],
  ],
  "saw-blades": [
    [workdaysAgo(8, 7, 0), "tom", counted("used", -8)],
    [workdaysAgo(2, 16, 5), "dana", { kind: "stock", type: "recounted", change: -2, counted: 2 }],
  ],
  "extension-cords": [
    [
      workdaysAgo(5, 6, 55),
      "tom",
      sentTo("harbor-clinic", { portion: { from: site("main-yard"), amount: 6 } }),
    ],
    [
      workdaysAgo(2, 15, 30),
      "priya",
      sentTo("mill-street", { portion: { from: site("harbor-clinic"), amount: 2 } }),
    ],
  ],
  caulk: [
    [workdaysAgo(6, 14, 20), "priya", counted("used", -14)],
    [workdaysAgo(3, 8, 40), "dana", counted("restocked", 24)],
  ],
};
