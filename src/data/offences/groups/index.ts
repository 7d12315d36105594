import type { OffenceGroupDefinition, OffenceTopic } from '@/models/offences/offence';

import { createAccessRestrictionsGroups } from './access-restrictions';
import { createAccidentsGroups } from './accidents';
import { createAlcoholAndDrugsGroups } from './alcohol-and-drugs';
import { createAxleLoadGroups } from './axle-load';
import { createBicyclesGroups } from './bicycles';
import { createBusStopsGroups } from './bus-stops';
import { createDistanceGroups } from './distance';
import { createDriverDutiesGroups } from './driver-duties';
import { createGrossWeightGroups } from './gross-weight';
import { createInspectionGroups } from './inspection';
import { createLanesGroups } from './lanes';
import { createLevelCrossingsGroups } from './level-crossings';
import { createLicenceGroups } from './licence';
import { createLightsEquipmentGroups } from './lights-equipment';
import { createLightsUseGroups } from './lights-use';
import { createLoadGroups } from './load';
import { createMotorwaysGroups } from './motorways';
import { createOccupantsGroups } from './occupants';
import { createOvertakingGroups } from './overtaking';
import { createParkingPathsGroups } from './parking-paths';
import { createParkingPositionGroups } from './parking-position';
import { createParkingRoadGroups } from './parking-road';
import { createParkingSignsGroups } from './parking-signs';
import { createParkingStopsGroups } from './parking-stops';
import { createParkingTimeGroups } from './parking-time';
import { createPedestriansGroups } from './pedestrians';
import { createPoliceAndEmergencyGroups } from './police-and-emergency';
import { createRegistrationGroups } from './registration';
import { createRightOfWayGroups } from './right-of-way';
import { createRoadUseGroups } from './road-use';
import { createScootersGroups } from './scooters';
import { createSpecialPlatesGroups } from './special-plates';
import { createSpeedLimitsGroups } from './speed-limits';
import { createSpeedWeatherGroups } from './speed-weather';
import { createSpeedZonesGroups } from './speed-zones';
import { createTowedLoadGroups } from './towed-load';
import { createTrafficLightsGroups } from './traffic-lights';
import { createTurningGroups } from './turning';
import { createTyresAndEquipmentGroups } from './tyres-and-equipment';
import { createVehicleConditionGroups } from './vehicle-condition';

/** The data files export functions, so importing them allocates nothing at app start. */
export function createGroupDefinitions(): Record<OffenceTopic, OffenceGroupDefinition[]> {
  return {
    speed: [...createSpeedLimitsGroups(), ...createSpeedWeatherGroups(), ...createSpeedZonesGroups()],
    distance: createDistanceGroups(),
    overtaking: createOvertakingGroups(),
    lanes: createLanesGroups(),
    rightOfWay: createRightOfWayGroups(),
    turning: createTurningGroups(),
    signals: [...createTrafficLightsGroups(), ...createPoliceAndEmergencyGroups(), ...createLevelCrossingsGroups()],
    restrictions: createAccessRestrictionsGroups(),
    motorway: createMotorwaysGroups(),
    busStops: createBusStopsGroups(),
    parking: [
      ...createParkingSignsGroups(),
      ...createParkingStopsGroups(),
      ...createParkingPathsGroups(),
      ...createParkingRoadGroups(),
      ...createParkingPositionGroups(),
      ...createParkingTimeGroups(),
    ],
    driver: createDriverDutiesGroups(),
    accidents: createAccidentsGroups(),
    alcohol: createAlcoholAndDrugsGroups(),
    occupants: createOccupantsGroups(),
    lights: [...createLightsUseGroups(), ...createLightsEquipmentGroups()],
    inspection: createInspectionGroups(),
    equipment: [...createTyresAndEquipmentGroups(), ...createVehicleConditionGroups()],
    load: createLoadGroups(),
    overload: [...createGrossWeightGroups(), ...createAxleLoadGroups(), ...createTowedLoadGroups()],
    licence: createLicenceGroups(),
    registration: [...createRegistrationGroups(), ...createSpecialPlatesGroups()],
    bicycle: createBicyclesGroups(),
    scooter: createScootersGroups(),
    pedestrian: createPedestriansGroups(),
    roadUse: createRoadUseGroups(),
  };
}
