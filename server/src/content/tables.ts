export interface ContentTables {
  image: {id: string; contentType: string; bytes: Buffer};
}
