import axle from '../../../assets/art/axle.svg';
import boxTrailer from '../../../assets/art/box-trailer.svg';
import cabChassis from '../../../assets/art/cab-chassis.svg';
import carTrailer from '../../../assets/art/car-trailer.svg';
import concreteAgitator from '../../../assets/art/concrete-agitator.svg';
import craneTruck from '../../../assets/art/crane-truck.svg';
import curtainsiderTrailer from '../../../assets/art/curtainsider-trailer.svg';
import curtainsiderTruck from '../../../assets/art/curtainsider-truck.svg';
import dropDeckTrailer from '../../../assets/art/drop-deck-trailer.svg';
import engine from '../../../assets/art/engine.svg';
import flatTopTrailer from '../../../assets/art/flat-top-trailer.svg';
import fuelTank from '../../../assets/art/fuel-tank.svg';
import gearbox from '../../../assets/art/gearbox.svg';
import pantech from '../../../assets/art/pantech.svg';
import parts from '../../../assets/art/parts.svg';
import primeMover from '../../../assets/art/prime-mover.svg';
import refrigeratedTrailer from '../../../assets/art/refrigerated-trailer.svg';
import refrigeratedTruck from '../../../assets/art/refrigerated-truck.svg';
import tankerTrailer from '../../../assets/art/tanker-trailer.svg';
import tankerTruck from '../../../assets/art/tanker-truck.svg';
import tiltTray from '../../../assets/art/tilt-tray.svg';
import tipperTrailer from '../../../assets/art/tipper-trailer.svg';
import tipper from '../../../assets/art/tipper.svg';
import trayTruck from '../../../assets/art/tray-truck.svg';
import trayUte from '../../../assets/art/tray-ute.svg';
import turbocharger from '../../../assets/art/turbocharger.svg';
import ute from '../../../assets/art/ute.svg';
import van from '../../../assets/art/van.svg';
import wheels from '../../../assets/art/wheels.svg';

const CATEGORY_DRAWINGS: Partial<Record<string, number>> = {
  trucks: primeMover,
  trailers: curtainsiderTrailer,
  light_commercial: ute,
  parts,
};

const SUBCATEGORY_DRAWINGS: Partial<Record<string, number>> = {
  tipper,
  tray: trayTruck,
  crane_truck: craneTruck,
  curtainsider: curtainsiderTruck,
  pantech,
  refrigerated: refrigeratedTruck,
  cab_chassis: cabChassis,
  tilt_tray: tiltTray,
  beavertail: tiltTray,
  water_truck: tankerTruck,
  tanker: tankerTruck,
  vacuum_truck: tankerTruck,
  concrete_agitator: concreteAgitator,
  flat_top_trailer: flatTopTrailer,
  drop_deck_trailer: dropDeckTrailer,
  low_loader_trailer: dropDeckTrailer,
  refrigerated_trailer: refrigeratedTrailer,
  tipper_trailer: tipperTrailer,
  side_tipper_trailer: tipperTrailer,
  tanker_trailer: tankerTrailer,
  box_trailer: boxTrailer,
  light_tipper_trailer: boxTrailer,
  tradesman_trailer: boxTrailer,
  car_trailer: carTrailer,
  light_plant_trailer: carTrailer,
  cab_chassis_ute: trayUte,
  van,
  crew_van: van,
  refrigerated_van: van,
  minibus: van,
  engines: engine,
  engine_components: turbocharger,
  transmissions: gearbox,
  differentials_axles: axle,
  wheels_tyres: wheels,
  fuel_tanks: fuelTank,
};

/** Returns the asset for `subcategory`, or for `category` when the subcategory has no drawing. */
export function getDrawingAsset(category: string, subcategory?: string | null): number {
  return SUBCATEGORY_DRAWINGS[subcategory ?? ''] ?? CATEGORY_DRAWINGS[category] ?? primeMover;
}
