families: [petroleum-coal]
classes:
  - id: liquid-fuels
    label: mélanges d'hydrocarbures liquides
    links:
      RG-84: hydrocarbures liquides aliphatiques ou cycliques saturés ou insaturés et leurs mélanges
      RA-48: des carburants
entries:
  - name: essence
    cas: { 86290-81-5: clp, 8006-61-9: clp }
    synonyms:
      [
        essence sans plomb,
        supercarburant,
        SP95,
        SP98,
        essence automobile,
        essence aviation,
        mélange deux temps,
        gasoline,
      ]
    classes: [liquid-fuels, benzene-products]
    links:
      RG-4: carburants renfermant du benzène
      RG-4bis: carburants renfermant du benzène
      RA-19: carburants renfermant du benzène
  - name: carburants
    synonyms: [vapeurs de carburant, vapeurs d'essence]
    classes: [liquid-fuels, benzene-products]
    links:
      RG-4: carburants renfermant du benzène
      RG-4bis: carburants renfermant du benzène
      RA-19: carburants renfermant du benzène
  - name: gazole
    cas: { 68334-30-5: clp, 68476-34-6: clp }
    synonyms: [gasoil, diesel, gazole non routier, GNR, diesel fuel]
    classes: [liquid-fuels]
  - name: fioul domestique
    cas: { 68476-30-2: clp }
    synonyms: [fioul, fuel, mazout, FOD]
    classes: [liquid-fuels]
  - name: kérosène
    cas: { 8008-20-6: clp }
    synonyms: [pétrole lampant, carburéacteur, jet A-1, kerosine]
    classes: [liquid-fuels]
  - name: kérosène hydrodésulfuré
    cas: { 64742-81-0: clp }
    synonyms: [hydrodesulfurized kerosine]
    classes: [liquid-fuels]
  - name: pétrole brut
    cas: { 8002-05-9: clp }
    synonyms: [crude oil]
    classes: [benzene-products, liquid-hydrocarbons]
  - name: naphta de distillation directe
    cas: { 64741-42-0: clp, 64741-46-4: clp }
    synonyms: [straight-run naphtha]
    classes: [benzene-products, liquid-hydrocarbons]
  - name: naphta léger de reformage catalytique
    cas: { 64741-63-5: clp }
    synonyms: [reformat léger]
    classes: [benzene-products, liquid-hydrocarbons]
  - name: naphta léger de craquage catalytique
    cas: { 64741-55-5: clp }
    synonyms: [essence de craquage]
    classes: [benzene-products, liquid-hydrocarbons]
  - name: naphta léger de vapocraquage
    cas: { 64742-83-2: clp }
    classes: [benzene-products, liquid-hydrocarbons]
  - name: essence de pyrolyse hydrogénée
    cas: { 94114-03-1: clp }
    synonyms: [pygas]
    classes: [benzene-products, liquid-hydrocarbons]
  - name: condensats de gaz naturel
    cas: { 64741-47-5: clp }
    synonyms: [natural gas condensates]
    classes: [benzene-products, liquid-hydrocarbons]
  - name: huile légère de cokerie
    cas: { 65996-78-3: clp }
    synonyms: [benzol brut]
    classes: [benzene-products, liquid-hydrocarbons]
