families: [solvents, petroleum-coal]
classes:
  - id: liquid-hydrocarbons
    label: hydrocarbures liquides
    links:
      RG-84: hydrocarbures liquides aliphatiques ou cycliques saturés ou insaturés et leurs mélanges
      RA-48: hydrocarbures liquides aliphatiques ou cycliques saturés ou insaturés et leurs mélanges
  - id: xylenes
    label: xylènes
    links:
      RG-4bis: les xylènes et tous les produits en renfermant
      RA-19bis: les xylènes et tous les produits en renfermant
  - id: benzene-products
    label: produits renfermant du benzène
    links:
      RG-4: le benzène et tous les produits en renfermant
      RA-19: le benzène et tous les produits en renfermant
      RG-4bis: 'le benzène, le toluène, les xylènes et tous les produits en renfermant'
      RA-19bis: 'le benzène, le toluène, les xylènes et tous les produits en renfermant'
entries:
  - name: benzène
    cas: { 71-43-2: labour_code }
    synonyms: [benzol, C6H6]
    classes: [liquid-hydrocarbons]
    links:
      RG-4: Hémopathies provoquées par le benzène
      RA-19: Hémopathies provoquées par le benzène
      RG-4bis: 'provoquées par le benzène, le toluène, les xylènes'
      RA-19bis: 'provoquées par le benzène, le toluène, les xylènes'
  - name: toluène
    cas: { 108-88-3: labour_code }
    synonyms: [méthylbenzène, toluol, phénylméthane]
    classes: [liquid-hydrocarbons]
    links: { RG-4bis: le toluène, RA-19bis: le toluène }
  - name: xylène
    cas: { 1330-20-7: labour_code }
    synonyms: [xylol, diméthylbenzène, xylène (mélange d'isomères)]
    classes: [liquid-hydrocarbons, xylenes]
  - name: o-xylène
    cas: { 95-47-6: labour_code }
    synonyms: [ortho-xylène, '1,2-diméthylbenzène']
    classes: [liquid-hydrocarbons, xylenes]
  - name: m-xylène
    cas: { 108-38-3: labour_code }
    synonyms: [méta-xylène, '1,3-diméthylbenzène']
    classes: [liquid-hydrocarbons, xylenes]
  - name: p-xylène
    cas: { 106-42-3: labour_code }
    synonyms: [para-xylène, '1,4-diméthylbenzène']
    classes: [liquid-hydrocarbons, xylenes]
  - name: hydrocarbures benzéniques
    synonyms:
      [
        BTX,
        BTEX,
        hydrocarbures aromatiques monocycliques,
        solvants aromatiques,
        solvants benzéniques,
      ]
    classes: [liquid-hydrocarbons, benzene-products]
  - name: éthylbenzène
    cas: { 100-41-4: labour_code }
    synonyms: [phényléthane]
    classes: [liquid-hydrocarbons]
  - name: styrène
    cas: { 100-42-5: labour_code }
    synonyms: [vinylbenzène, styrol, phényléthylène, styrène monomère]
    classes: [liquid-hydrocarbons, respiratory-sensitisers]
    links: { RG-66: styrène }
  - name: résine polyester au styrène
    synonyms: [résine polyester, polyester insaturé, gelcoat, résine vinylester]
    classes: [liquid-hydrocarbons, respiratory-sensitisers]
    links: { RG-66: styrène }
  - name: alpha-méthylstyrène
    cas: { 98-83-9: clp }
    synonyms: [2-phénylpropène, isopropénylbenzène]
    classes: [liquid-hydrocarbons, skin-sensitisers]
  - name: vinyltoluène
    cas: { 25013-15-4: tsca }
    synonyms: [méthylstyrène]
    classes: [liquid-hydrocarbons]
  - name: cumène
    cas: { 98-82-8: clp }
    synonyms: [isopropylbenzène, 2-phénylpropane]
    classes: [liquid-hydrocarbons]
  - name: propylbenzène
    cas: { 103-65-1: clp }
    synonyms: [n-propylbenzène]
    classes: [liquid-hydrocarbons]
  - name: 1,2,4-triméthylbenzène
    cas: { 95-63-6: labour_code }
    synonyms: [pseudocumène]
    classes: [liquid-hydrocarbons]
  - name: 1,2,3-triméthylbenzène
    cas: { 526-73-8: labour_code }
    synonyms: [hémimellitène]
    classes: [liquid-hydrocarbons]
  - name: mésitylène
    cas: { 108-67-8: clp }
    synonyms: ['1,3,5-triméthylbenzène']
    classes: [liquid-hydrocarbons]
  - name: triméthylbenzène
    cas: { 25551-13-7: tsca }
    classes: [liquid-hydrocarbons]
  - name: diéthylbenzène
    cas: { 25340-17-4: tsca }
    classes: [liquid-hydrocarbons]
  - name: p-cymène
    cas: { 99-87-6: clp }
    synonyms: [4-isopropyltoluène, para-cymène]
    classes: [liquid-hydrocarbons]
  - name: tétraline
    cas: { 119-64-2: clp }
    synonyms: ['1,2,3,4-tétrahydronaphtalène', '1,2,3,4-tetrahydronaphthalene']
    classes: [liquid-hydrocarbons]
  - name: 1-méthylnaphtalène
    cas: { 90-12-0: sandre }
    synonyms: [1-methylnaphthalene]
    classes: [liquid-hydrocarbons]
