import { createDeviceDependencies } from '@/adapters/create-device-dependencies';
import { registerApp } from '@/register-app';

// Both calls run at module scope: Android starts this file without any screen to deliver background locations.
registerApp(createDeviceDependencies());
