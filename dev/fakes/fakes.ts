import type { AddressFakes } from './addresses';
import type { DocumentFakes } from './documents/fakes';
import type { FakeContext } from './fake-context';
import type { MapFakes } from './maps';
import type { NavigationFakes } from './navigation';
import type { OperationFakes } from './operations/fakes';
import type { RegionFakes } from './regions/fakes';
import type { SettingsFakes } from './settings';

export type Fakes = FakeContext &
  AddressFakes &
  DocumentFakes &
  MapFakes &
  NavigationFakes &
  OperationFakes &
  RegionFakes &
  SettingsFakes;
