CREATE TABLE public.ad (
    id text NOT NULL,
    "imageUrl" text NOT NULL,
    "linkUrl" text NOT NULL,
    "altText" text NOT NULL,
    "startsAt" text,
    "endsAt" text,
    published integer NOT NULL,
    "dailyCap" integer NOT NULL,
    showings bigint DEFAULT 0 NOT NULL,
    taps bigint DEFAULT 0 NOT NULL,
    reports bigint DEFAULT 0 NOT NULL,
    version integer NOT NULL
);
CREATE TABLE public."adShowing" (
    day text NOT NULL,
    "deviceId" text NOT NULL,
    "adId" text NOT NULL,
    showings integer DEFAULT 0 NOT NULL,
    taps integer DEFAULT 0 NOT NULL,
    reports integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.build (
    code text NOT NULL,
    owner text NOT NULL,
    "leasedUntil" bigint NOT NULL,
    "pagesDone" integer NOT NULL,
    "pagesTotal" integer NOT NULL,
    "finishedAt" bigint
);
CREATE TABLE public.category (
    "subCode" text NOT NULL,
    "subName" text NOT NULL,
    "mainCode" text NOT NULL,
    "mainName" text NOT NULL
);
CREATE TABLE public."crashGroup" (
    id text NOT NULL,
    kind text NOT NULL,
    stack text NOT NULL,
    crashes integer DEFAULT 0 NOT NULL,
    "firstSeen" text NOT NULL,
    "lastSeen" text NOT NULL
);
CREATE TABLE public."crashInstall" (
    "groupId" text NOT NULL,
    "deviceId" text NOT NULL
);
CREATE TABLE public."deviceInstall" (
    "deviceId" text NOT NULL,
    "firstSeen" text NOT NULL
);
CREATE TABLE public."editorSession" (
    id text NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE public.image (
    id text NOT NULL,
    "contentType" text NOT NULL,
    bytes bytea NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.qa (
    id text NOT NULL,
    category text NOT NULL,
    question text NOT NULL,
    lines text NOT NULL,
    cautions text NOT NULL,
    source text NOT NULL,
    "asOf" text NOT NULL,
    published integer NOT NULL,
    "createdAt" text NOT NULL,
    "updatedAt" text NOT NULL,
    version integer NOT NULL
);
CREATE TABLE public.rates (
    id text NOT NULL,
    config text NOT NULL,
    "checkedOn" text NOT NULL,
    edited integer NOT NULL,
    version integer NOT NULL
);
CREATE TABLE public."refreshRun" (
    target text NOT NULL,
    "startedAt" bigint NOT NULL
);
CREATE TABLE public.region (
    code text NOT NULL,
    level integer NOT NULL,
    "parentCode" text,
    name text NOT NULL,
    retired integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."regionList" (
    "parentCode" text NOT NULL,
    "listedAt" bigint NOT NULL
);
CREATE TABLE public.revision (
    topic text NOT NULL,
    revision integer NOT NULL
);
CREATE TABLE public."serviceDay" (
    day text NOT NULL,
    calls integer NOT NULL,
    "quotaSpent" integer NOT NULL
);
CREATE TABLE public.snapshot (
    "dongCode" text NOT NULL,
    "dataDate" text NOT NULL,
    "totalStores" integer NOT NULL,
    "fetchedAt" bigint NOT NULL,
    source text NOT NULL,
    sectors text NOT NULL,
    "subCategories" text NOT NULL
);
CREATE TABLE public."starterItem" (
    id text NOT NULL
);
CREATE TABLE public.tip (
    id text NOT NULL,
    title text NOT NULL,
    "thumbnailUrl" text NOT NULL,
    cards text NOT NULL,
    published integer NOT NULL,
    "publishedAt" text,
    "updatedAt" text NOT NULL,
    version integer NOT NULL
);
INSERT INTO public.ad VALUES ('sample', '/images/d44c4eee8f72efac76c1f294e7260408825c8dad42adaaf6e9bee7e7ef4c7de3', 'https://example.com/', '보기 광고', '2026-04-01T00:30:00.000Z', NULL, 1, 2, 7, 2, 0, 1);
INSERT INTO public."adShowing" VALUES ('2026-05-01', '00000000-0000-4000-8000-000000000001', 'sample', 2, 0, 0);
INSERT INTO public.build VALUES ('90110501', '', 0, 1, 1, 1777604400000);
INSERT INTO public.category VALUES ('I21201', '카페', 'I2', '음식');
INSERT INTO public.category VALUES ('G20405', '편의점', 'G2', '소매');
INSERT INTO public.category VALUES ('Q10201', '내과', 'Q1', '보건의료');
INSERT INTO public.category VALUES ('I20602', '똠얌꿍', 'I2', '음식');
INSERT INTO public.category VALUES ('S20701', '미용실', 'S2', '수리·개인');
INSERT INTO public.category VALUES ('P10501', '입시 학원', 'P1', '교육');
INSERT INTO public."crashGroup" VALUES ('sample', 'TypeError', 'at render', 3, '2026-05-01T03:00:00.000Z', '2026-05-01T03:00:00.000Z');
INSERT INTO public."crashInstall" VALUES ('sample', '00000000-0000-4000-8000-000000000001');
INSERT INTO public."deviceInstall" VALUES ('00000000-0000-4000-8000-000000000001', '2026-05-01T03:00:00.000Z');
INSERT INTO public."editorSession" VALUES ('ended', '2026-05-01T03:00:00.000Z');
INSERT INTO public.image VALUES ('d44c4eee8f72efac76c1f294e7260408825c8dad42adaaf6e9bee7e7ef4c7de3', 'image/png', '\x89504e470d0a1a0a00ff');
INSERT INTO public.kysely_migration VALUES ('001-revisions', '2027-01-06T08:25:43.128Z');
INSERT INTO public.kysely_migration VALUES ('002-market', '2027-01-06T08:25:43.138Z');
INSERT INTO public.kysely_migration VALUES ('003-content', '2027-01-06T08:25:43.146Z');
INSERT INTO public.kysely_migration VALUES ('004-ads', '2027-01-06T08:25:43.154Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.qa VALUES ('sample', 'tax', '보기 질문인가요?', '["하나","둘","셋"]', '보기 주의', '보기 출처', '2026-05-01', 1, '2026-05-01T03:00:00.000Z', '2026-05-01T03:00:00.000Z', 1);
INSERT INTO public.rates VALUES ('2026', '{"year":2026,"minimumWage":12340,"weeksPerMonth":4.345,"pensionRate":0.0475,"healthRate":0.03595,"careRateOfHealth":0.1314,"employmentRate":0.009,"withholdingRate":0.033,"pensionLimits":[{"from":"2025-07-01","floor":400000,"ceiling":6370000},{"from":"2026-07-01","floor":410000,"ceiling":6590000}],"cardCreditRate":0.013,"cardCreditCap":10000000,"checkedOn":"2026-11-21","provisional":[]}', '2026-11-21', 1, 1);
INSERT INTO public."refreshRun" VALUES ('90', 1777604400000);
INSERT INTO public.region VALUES ('90', 1, NULL, '보기시', 0);
INSERT INTO public.region VALUES ('90110', 2, '90', '가람구', 0);
INSERT INTO public.region VALUES ('90110501', 3, '90110', '한빛1동', 0);
INSERT INTO public.region VALUES ('90110502', 3, '90110', '한빛2동', 0);
INSERT INTO public."regionList" VALUES ('90110', 1777604400000);
INSERT INTO public.revision VALUES ('market', 2);
INSERT INTO public.revision VALUES ('regions', 1);
INSERT INTO public.revision VALUES ('district:90110', 1);
INSERT INTO public."serviceDay" VALUES ('2026-05-01', 12, 0);
INSERT INTO public.snapshot VALUES ('90110501', '2026-03-31', 10, 1777604400000, 'file', '[{"code":"I2","name":"음식","count":5},{"code":"G2","name":"소매","count":2},{"code":"P1","name":"교육","count":1},{"code":"Q1","name":"보건의료","count":1},{"code":"S2","name":"수리·개인","count":1}]', '[{"mainCode":"I2","mainName":"음식","subCode":"I21201","subName":"카페","count":4},{"mainCode":"G2","mainName":"소매","subCode":"G20405","subName":"편의점","count":2,"shops":[{"name":"보기 편의점 1","address":"보기시 가람구 보기로 1"},{"name":"보기 편의점 2","address":"보기시 가람구 보기로 2"}]},{"mainCode":"Q1","mainName":"보건의료","subCode":"Q10201","subName":"내과","count":1,"shops":[{"name":"보기 내과 1","address":"보기시 가람구 보기로 1"}]},{"mainCode":"I2","mainName":"음식","subCode":"I20602","subName":"똠얌꿍","count":1,"shops":[{"name":"보기 똠얌꿍 1","address":"보기시 가람구 보기로 1"}]},{"mainCode":"S2","mainName":"수리·개인","subCode":"S20701","subName":"미용실","count":1,"shops":[{"name":"보기 미용실 1","address":"보기시 가람구 보기로 1"}]},{"mainCode":"P1","mainName":"교육","subCode":"P10501","subName":"입시 학원","count":1,"shops":[{"name":"보기 입시 학원 1","address":"보기시 가람구 보기로 1"}]}]');
INSERT INTO public.snapshot VALUES ('90110502', '2026-03-31', 15, 1777604400000, 'file', '[{"code":"I2","name":"음식","count":10},{"code":"G2","name":"소매","count":2},{"code":"P1","name":"교육","count":1},{"code":"Q1","name":"보건의료","count":1},{"code":"S2","name":"수리·개인","count":1}]', '[{"mainCode":"I2","mainName":"음식","subCode":"I21201","subName":"카페","count":9},{"mainCode":"G2","mainName":"소매","subCode":"G20405","subName":"편의점","count":2,"shops":[{"name":"보기 편의점 1","address":"보기시 가람구 보기로 1"},{"name":"보기 편의점 2","address":"보기시 가람구 보기로 2"}]},{"mainCode":"Q1","mainName":"보건의료","subCode":"Q10201","subName":"내과","count":1,"shops":[{"name":"보기 내과 1","address":"보기시 가람구 보기로 1"}]},{"mainCode":"I2","mainName":"음식","subCode":"I20602","subName":"똠얌꿍","count":1,"shops":[{"name":"보기 똠얌꿍 1","address":"보기시 가람구 보기로 1"}]},{"mainCode":"S2","mainName":"수리·개인","subCode":"S20701","subName":"미용실","count":1,"shops":[{"name":"보기 미용실 1","address":"보기시 가람구 보기로 1"}]},{"mainCode":"P1","mainName":"교육","subCode":"P10501","subName":"입시 학원","count":1,"shops":[{"name":"보기 입시 학원 1","address":"보기시 가람구 보기로 1"}]}]');
INSERT INTO public."starterItem" VALUES ('rates/2026');
INSERT INTO public.tip VALUES ('sample', '보기 ''팁''', '', '[{"imageUrl":"/images/d44c4eee8f72efac76c1f294e7260408825c8dad42adaaf6e9bee7e7ef4c7de3","text":"첫 줄\n둘째 줄"}]', 1, '2026-05-01T03:00:00.000Z', '2026-05-01T03:00:00.000Z', 1);
ALTER TABLE ONLY public."adShowing"
    ADD CONSTRAINT "adShowingKey" PRIMARY KEY (day, "deviceId", "adId");
ALTER TABLE ONLY public.ad
    ADD CONSTRAINT ad_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.build
    ADD CONSTRAINT build_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.category
    ADD CONSTRAINT category_pkey PRIMARY KEY ("subCode");
ALTER TABLE ONLY public."crashGroup"
    ADD CONSTRAINT "crashGroup_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."crashInstall"
    ADD CONSTRAINT "crashInstallKey" PRIMARY KEY ("groupId", "deviceId");
ALTER TABLE ONLY public."deviceInstall"
    ADD CONSTRAINT "deviceInstall_pkey" PRIMARY KEY ("deviceId");
ALTER TABLE ONLY public."editorSession"
    ADD CONSTRAINT "editorSession_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.image
    ADD CONSTRAINT image_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.qa
    ADD CONSTRAINT qa_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rates
    ADD CONSTRAINT rates_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."refreshRun"
    ADD CONSTRAINT "refreshRun_pkey" PRIMARY KEY (target);
ALTER TABLE ONLY public."regionList"
    ADD CONSTRAINT "regionList_pkey" PRIMARY KEY ("parentCode");
ALTER TABLE ONLY public.region
    ADD CONSTRAINT region_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.revision
    ADD CONSTRAINT revision_pkey PRIMARY KEY (topic);
ALTER TABLE ONLY public."serviceDay"
    ADD CONSTRAINT "serviceDay_pkey" PRIMARY KEY (day);
ALTER TABLE ONLY public.snapshot
    ADD CONSTRAINT snapshot_pkey PRIMARY KEY ("dongCode");
ALTER TABLE ONLY public."starterItem"
    ADD CONSTRAINT "starterItem_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.tip
    ADD CONSTRAINT tip_pkey PRIMARY KEY (id);
CREATE INDEX "regionByParent" ON public.region USING btree ("parentCode");
ALTER TABLE ONLY public."adShowing"
    ADD CONSTRAINT "adShowing_adId_fkey" FOREIGN KEY ("adId") REFERENCES public.ad(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."crashInstall"
    ADD CONSTRAINT "crashInstall_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES public."crashGroup"(id) ON DELETE CASCADE;
