import { Global, Module } from '@nestjs/common';
import { ContentImporters } from './content-importers.js';

@Global()
@Module({ providers: [ContentImporters], exports: [ContentImporters] })
export class ContentModule {}
