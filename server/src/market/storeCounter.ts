import {
  compareNames,
  rankSectors,
  RARE_MAX_STORES,
  type Category,
  type Region,
  type Sector,
  type Shop,
  type SubCategory,
} from '@sba/core';
import {keep} from './keep';
import {StoreIds} from './storeIds';

export const MAX_DONG_STORES = 100_000;

/** One store, from a file or from the service. A missing value is "". */
export interface StoreRow {
  id: string;
  name: string;
  branch: string;
  mainCode: string;
  mainName: string;
  subCode: string;
  subName: string;
  provinceCode: string;
  provinceName: string;
  districtCode: string;
  districtName: string;
  dongCode: string;
  dongName: string;
  roadAddress: string;
  lotAddress: string;
}

export interface DongCount {
  /** Province, district and dong. */
  regions: [Region, Region, Region];
  totalStores: number;
  sectors: Sector[];
  subCategories: SubCategory[];
}

interface TypeTally {
  category: Category;
  count: number;
  /** Dropped once the type is no longer rare. */
  shops: Shop[] | undefined;
}

interface DongTally {
  regions: DongCount['regions'];
  /** Region names are not promised on every row. */
  isNamed: boolean;
  total: number;
  types: Map<string, TypeTally>;
}

function regionsOf(row: StoreRow): DongCount['regions'] {
  const province = keep(row.provinceCode);
  const district = keep(row.districtCode);
  return [
    {code: province, level: 1, parentCode: null, name: keep(row.provinceName)},
    {
      code: district,
      level: 2,
      parentCode: province,
      name: keep(row.districtName),
    },
    {
      code: keep(row.dongCode),
      level: 3,
      parentCode: district,
      name: keep(row.dongName),
    },
  ];
}

function shopOf(row: StoreRow): Shop {
  const name = row.name.trim();
  const branch = row.branch.trim();
  return {
    name: keep(name.endsWith(branch) ? name : `${name} ${branch}`),
    address: keep(row.roadAddress) || keep(row.lotAddress),
  };
}

function subCategoryOf({category, count, shops}: TypeTally): SubCategory {
  const {mainCode, mainName, subCode, subName} = category;
  shops?.sort(
    (a, b) =>
      compareNames(a.name, b.name) || compareNames(a.address, b.address),
  );
  return {mainCode, mainName, subCode, subName, count, shops};
}

function sectorsOf(types: SubCategory[]): Sector[] {
  const sectors = new Map<string, Sector>();
  for (const {mainCode: code, mainName: name, count} of types) {
    sectors.set(code, {
      code,
      name,
      count: count + (sectors.get(code)?.count ?? 0),
    });
  }
  return rankSectors([...sectors.values()]);
}

/** Counts stores by dong and business type, each store id once. */
export class StoreCounter {
  private readonly ids = new StoreIds();
  private readonly categories = new Map<string, Category>();
  private readonly tallies = new Map<string, DongTally>();

  /** How many distinct store ids were added. */
  get total(): number {
    return this.ids.size;
  }

  add(row: StoreRow): void {
    if (!this.ids.add(row.id.trim())) {
      return;
    }
    const dong = this.dongOf(row);
    if (++dong.total > MAX_DONG_STORES) {
      const {code, name} = dong.regions[2];
      throw new Error(
        `has over ${MAX_DONG_STORES.toLocaleString('en')} stores in ${name} (${code})`,
      );
    }
    const type = this.typeOf(dong, row);
    // Unlike push, concat reserves no room for shops that will never be kept.
    type.shops =
      ++type.count > RARE_MAX_STORES
        ? undefined
        : type.shops?.concat(shopOf(row));
  }

  /** Every dong that has a store, in the order of their codes. */
  dongs(): DongCount[] {
    return [...this.tallies]
      .sort(([a], [b]) => compareNames(a, b))
      .map(([, {regions, total, types}]) => {
        const subCategories = [...types.values()]
          .map(subCategoryOf)
          .sort(
            (a, b) =>
              b.count - a.count ||
              compareNames(a.subName, b.subName) ||
              compareNames(a.subCode, b.subCode),
          );
        const sectors = sectorsOf(subCategories);
        return {regions, totalStores: total, sectors, subCategories};
      });
  }

  private dongOf(row: StoreRow): DongTally {
    const code = row.dongCode.trim();
    let dong = this.tallies.get(code);
    if (!dong) {
      dong = {
        regions: regionsOf(row),
        isNamed: false,
        total: 0,
        types: new Map(),
      };
      this.tallies.set(code, dong);
    }
    if (!dong.isNamed) {
      dong.regions = regionsOf(row);
      dong.isNamed = dong.regions.every(region => region.name);
    }
    return dong;
  }

  private typeOf(dong: DongTally, row: StoreRow): TypeTally {
    const code = row.subCode.trim();
    let type = dong.types.get(code);
    if (!type) {
      const category = this.categories.get(code) ?? {
        mainCode: keep(row.mainCode),
        mainName: keep(row.mainName),
        subCode: code,
        subName: keep(row.subName),
      };
      this.categories.set(code, category);
      type = {category, count: 0, shops: []};
      dong.types.set(code, type);
    }
    return type;
  }
}
