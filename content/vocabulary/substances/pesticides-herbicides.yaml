families: [pesticides]
entries:
  - name: paraquat
    cas: { 4685-14-7: sandre, 1910-42-5: sandre, 2074-50-2: clp }
    synonyms: [dichlorure de paraquat, paraquat dichloride, Gramoxone]
    classes: [quaternary-ammoniums, skin-sensitisers, pesticides]
  - name: diquat
    cas: { 2764-72-9: sandre, 85-00-7: sandre, 4032-26-2: clp }
    synonyms: [dibromure de diquat, diquat dibromide, Réglone]
    classes: [quaternary-ammoniums, skin-sensitisers, pesticides]
  - name: glyphosate
    cas: { 1071-83-6: sandre }
    synonyms: [N-(phosphonométhyl)glycine, Roundup, Glyfos, Touchdown]
    classes: [pesticides]
  - name: glyphosate-trimésium
    cas: { 81591-81-3: sandre }
    synonyms: [sulfosate]
    classes: [pesticides]
  - name: glufosinate
    cas: { 51276-47-2: sandre, 77182-82-2: sandre }
    synonyms: [glufosinate-ammonium, Basta]
    classes: [pesticides]
  - name: phénoxyherbicides
    synonyms: [herbicides aryloxyacides, phytohormones de synthèse, phenoxy herbicides]
    classes: [pesticides]
  - name: 2,4-D
    cas: { 94-75-7: sandre }
    synonyms: ['acide 2,4-dichlorophénoxyacétique', '2,4-dichlorophenoxyacetic acid']
    classes: [pesticides, skin-sensitisers]
  - name: 2,4-D-diméthylammonium
    cas: { 2008-39-1: sandre }
    classes: [pesticides]
  - name: 2,4-D-éthylhexyl
    cas: { 1928-43-4: pubchem }
    classes: [pesticides]
  - name: 2,4-D-butotyl
    cas: { 1929-73-3: pubchem }
    classes: [pesticides]
  - name: 2,4-D-butyl
    cas: { 94-80-4: sandre }
    classes: [pesticides]
  - name: 2,4-D-isopropyl
    cas: { 94-11-1: sandre }
    classes: [pesticides]
  - name: 2,4-DB
    cas: { 94-82-6: sandre }
    synonyms: ['acide 4-(2,4-dichlorophénoxy)butyrique']
    classes: [pesticides]
  - name: 2,4,5-T
    cas: { 93-76-5: sandre }
    synonyms: ['acide 2,4,5-trichlorophénoxyacétique', '2,4,5-trichlorophenoxyacetic acid']
    classes: [pesticides]
  - name: 2,3,6-TBA
    cas: { 50-31-7: sandre }
    synonyms: ['acide 2,3,6-trichlorobenzoïque']
    classes: [pesticides]
  - name: MCPA
    cas: { 94-74-6: sandre }
    synonyms: ['2,4-MCPA', acide 4-chloro-2-méthylphénoxyacétique]
    classes: [pesticides]
  - name: MCPA-éthylhexyl
    cas: { 29450-45-1: sandre }
    classes: [pesticides]
  - name: MCPA-butotyl
    cas: { 19480-43-4: tsca }
    classes: [pesticides]
  - name: MCPB
    cas: { 94-81-5: sandre }
    synonyms: ['2,4-MCPB']
    classes: [pesticides]
  - name: herbicides triazines
    synonyms: [triazine herbicides]
    classes: [pesticides]
  - name: herbicides sulfonylurées
    synonyms: [sulfonylurea herbicides]
    classes: [pesticides]
  - name: urées substituées
    synonyms: [phénylurées, phenylurea herbicides]
    classes: [pesticides]
  - name: chlorate de sodium
    cas: { 7775-09-9: sandre }
    synonyms: [chlorate de soude, sodium chlorate]
    classes: [pesticides]
  - name: sulfamate d'ammonium
    cas: { 7773-06-0: sandre }
    synonyms: [ammonium sulfamate]
    classes: [pesticides]
  - name: trichloroacétate de sodium
    cas: { 650-51-1: sandre }
    synonyms: [TCA-sodium, sodium trichloroacetate]
    classes: [pesticides]
  - name: acide pélargonique
    cas: { 112-05-0: sandre }
    synonyms: [acide nonanoïque, pelargonic acid]
    classes: [pesticides]
  - name: acétochlore
    cas: { 34256-82-1: sandre }
    synonyms: [acetochlor]
    classes: [pesticides, skin-sensitisers]
  - name: acifluorfène
    cas: { 62476-59-9: ephy, 50594-66-6: sandre }
    synonyms: [acifluorfen]
    classes: [pesticides]
  - name: aclonifène
    cas: { 74070-46-5: sandre }
    synonyms: [aclonifen]
    classes: [pesticides, skin-sensitisers]
  - name: alachlore
    cas: { 15972-60-8: sandre }
    synonyms: [alachlor, Lasso]
    classes: [pesticides, skin-sensitisers]
  - name: alloxydime
    cas: { 66003-55-2: ephy }
    synonyms: [alloxydim]
    classes: [pesticides]
  - name: amétryne
    cas: { 834-12-8: sandre }
    synonyms: [ametryn]
    classes: [pesticides]
  - name: amidosulfuron
    cas: { 120923-37-7: sandre }
    classes: [pesticides]
  - name: aminopyralide
    cas: { 150114-71-9: sandre }
    synonyms: [aminopyralid]
    classes: [pesticides]
  - name: aminotriazole
    cas: { 61-82-5: sandre }
    synonyms: [amitrole, Weedazol]
    classes: [pesticides]
  - name: asulame
    cas: { 2302-17-2: c3po, 3337-71-1: sandre }
    synonyms: [asulam, Asulox]
    classes: [pesticides, skin-sensitisers]
  - name: atrazine
    cas: { 1912-24-9: sandre }
    synonyms: [Gesaprime]
    classes: [pesticides, skin-sensitisers]
  - name: azafénidine
    cas: { 68049-83-2: clp }
    synonyms: [azafenidin]
    classes: [pesticides]
  - name: azimsulfuron
    cas: { 120162-55-2: sandre }
    classes: [pesticides]
  - name: aziprotryne
    cas: { 4658-28-0: sandre }
    classes: [pesticides]
  - name: barbane
    cas: { 101-27-9: sandre }
    synonyms: [barban]
    classes: [pesticides, skin-sensitisers]
  - name: béflubutamide
    cas: { 113614-08-7: sandre }
    synonyms: [beflubutamid]
    classes: [pesticides]
  - name: bénazoline
    cas: { 3813-05-6: sandre }
    synonyms: [benazolin]
    classes: [pesticides]
  - name: benfluraline
    cas: { 1861-40-1: sandre }
    synonyms: [benfluralin]
    classes: [pesticides, skin-sensitisers]
  - name: benfurésate
    cas: { 68505-69-1: sandre }
    classes: [pesticides]
  - name: bénoxacor
    cas: { 98730-04-2: sandre }
    classes: [pesticides]
  - name: bensulfuron-méthyl
    cas: { 83055-99-6: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: bentazone
    cas: { 25057-89-0: sandre }
    synonyms: [Basagran]
    classes: [pesticides, skin-sensitisers]
  - name: benzobicyclon
    cas: { 156963-66-5: sandre }
    classes: [pesticides]
  - name: benzoylprop-éthyl
    cas: { 22212-55-1: sandre }
    classes: [pesticides]
  - name: benzthiazuron
    cas: { 1929-88-0: sandre }
    classes: [pesticides]
  - name: bifénox
    cas: { 42576-02-3: sandre }
    classes: [pesticides]
  - name: bispyribac-sodium
    cas: { 125401-92-5: ephy }
    classes: [pesticides]
  - name: bromacil
    cas: { 314-40-9: sandre }
    synonyms: [Hyvar]
    classes: [pesticides]
  - name: bromofénoxime
    cas: { 13181-17-4: ephy }
    synonyms: [bromofenoxim]
    classes: [pesticides]
  - name: butachlore
    cas: { 23184-66-9: sandre }
    synonyms: [butachlor]
    classes: [pesticides]
  - name: butraline
    cas: { 33629-47-9: sandre }
    synonyms: [butralin]
    classes: [pesticides]
  - name: butylate
    cas: { 2008-41-5: sandre }
    classes: [pesticides]
  - name: carbétamide
    cas: { 16118-49-3: sandre }
    classes: [pesticides]
  - name: carfentrazone-éthyl
    cas: { 128639-02-1: sandre }
    classes: [pesticides]
  - name: chlométhoxyfène
    cas: { 32861-85-1: ephy }
    synonyms: [chlomethoxyfen]
    classes: [pesticides]
  - name: chlorbromuron
    cas: { 13360-45-7: sandre }
    classes: [pesticides]
  - name: chlorbufame
    cas: { 1967-16-4: sandre }
    synonyms: [chlorbufam]
    classes: [pesticides]
  - name: chloridazone
    cas: { 1698-60-8: sandre }
    synonyms: [chloridazon, Pyramine]
    classes: [pesticides, skin-sensitisers]
  - name: chloroxuron
    cas: { 1982-47-4: sandre }
    classes: [pesticides]
  - name: chlorsulfuron
    cas: { 64902-72-3: sandre }
    classes: [pesticides]
  - name: chlortoluron
    cas: { 15545-48-9: sandre }
    synonyms: [chlorotoluron]
    classes: [pesticides]
  - name: chlorthal
    cas: { 2136-79-0: sandre }
    classes: [pesticides]
  - name: chlorthal-diméthyl
    cas: { 1861-32-1: sandre }
    classes: [pesticides]
  - name: chlorthiamide
    cas: { 1918-13-4: sandre }
    synonyms: [chlorthiamid]
    classes: [pesticides]
  - name: cinidon-éthyl
    cas: { 142891-20-1: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: cinméthyline
    cas: { 87818-31-3: sandre }
    synonyms: [cinmethylin]
    classes: [pesticides]
  - name: cinosulfuron
    cas: { 94593-91-6: sandre }
    classes: [pesticides]
  - name: cléthodime
    cas: { 99129-21-2: sandre }
    synonyms: [clethodim]
    classes: [pesticides, skin-sensitisers]
  - name: clodinafop-propargyl
    cas: { 105512-06-9: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: clomazone
    cas: { 81777-89-1: sandre }
    classes: [pesticides]
  - name: clopyralid
    cas: { 1702-17-6: sandre, 57754-85-5: sandre }
    synonyms: [Lontrel]
    classes: [pesticides]
  - name: cloquintocet-mexyl
    cas: { 99607-70-2: sandre }
    classes: [pesticides]
  - name: cyanazine
    cas: { 21725-46-2: sandre }
    classes: [pesticides]
  - name: cycloate
    cas: { 1134-23-2: sandre }
    classes: [pesticides]
  - name: cycloxydime
    cas: { 101205-02-1: sandre }
    synonyms: [cycloxydim]
    classes: [pesticides]
  - name: cycluron
    cas: { 2163-69-1: sandre }
    classes: [pesticides]
  - name: cyhalofop-butyl
    cas: { 122008-85-9: sandre }
    classes: [pesticides]
  - name: cyprosulfamide
    cas: { 221667-31-8: sandre }
    classes: [pesticides]
  - name: dalapon
    cas: { 127-20-8: ephy, 75-99-0: sandre }
    classes: [pesticides]
  - name: desmédiphame
    cas: { 13684-56-5: sandre }
    synonyms: [desmedipham]
    classes: [pesticides]
  - name: desmétryne
    cas: { 1014-69-3: sandre }
    classes: [pesticides]
  - name: diallate
    cas: { 2303-16-4: sandre }
    classes: [pesticides]
  - name: dicamba
    cas: { 1918-00-9: sandre, 2300-66-5: clp }
    synonyms: [Banvel]
    classes: [pesticides]
  - name: dichlobénil
    cas: { 1194-65-6: sandre }
    synonyms: [Casoron]
    classes: [pesticides]
  - name: dichlormide
    cas: { 37764-25-3: sandre }
    synonyms: [dichlormid]
    classes: [pesticides]
  - name: dichlorprop
    cas: { 120-36-5: ephy }
    synonyms: ['2,4-DP']
    classes: [pesticides]
  - name: dichlorprop-P
    cas: { 15165-67-0: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: diclofop
    cas: { 40843-25-2: sandre }
    classes: [pesticides]
  - name: diclofop-méthyl
    cas: { 51338-27-3: sandre }
    synonyms: [Illoxan]
    classes: [pesticides, skin-sensitisers]
  - name: diéthatyl-éthyl
    cas: { 38727-55-8: sandre }
    classes: [pesticides]
  - name: difénoxuron
    cas: { 14214-32-5: sandre }
    synonyms: [difenoxurone]
    classes: [pesticides]
  - name: difenzoquat
    cas: { 43222-48-6: ephy, 49866-87-7: sandre }
    classes: [pesticides]
  - name: diflufénicanil
    cas: { 83164-33-4: sandre }
    synonyms: [diflufenican, DFF]
    classes: [pesticides]
  - name: diméfuron
    cas: { 34205-21-5: sandre }
    classes: [pesticides]
  - name: diméthachlore
    cas: { 50563-36-5: sandre }
    synonyms: [dimethachlor]
    classes: [pesticides, skin-sensitisers]
  - name: diméthénamide
    cas: { 87674-68-8: c3po }
    synonyms: [dimethenamid]
    classes: [pesticides]
  - name: diméthénamide-P
    cas: { 163515-14-8: sandre }
    synonyms: [dimethenamid-P, DMTA-P]
    classes: [pesticides, skin-sensitisers]
  - name: dimexano
    cas: { 1468-37-7: ephy }
    classes: [pesticides]
  - name: dinitramine
    cas: { 29091-05-2: sandre }
    classes: [pesticides]
  - name: diphénamide
    cas: { 957-51-7: sandre }
    synonyms: [diphenamid]
    classes: [pesticides]
  - name: diuron
    cas: { 330-54-1: sandre }
    synonyms: [Karmex]
    classes: [pesticides]
  - name: endothal
    cas: { 145-73-3: sandre }
    classes: [pesticides]
  - name: EPTC
    cas: { 759-94-4: sandre }
    classes: [pesticides]
  - name: éthalfluraline
    cas: { 55283-68-6: sandre }
    synonyms: [ethalfluralin]
    classes: [pesticides]
  - name: éthametsulfuron-méthyl
    cas: { 97780-06-8: sandre }
    classes: [pesticides]
  - name: éthidimuron
    cas: { 30043-49-3: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: éthofumésate
    cas: { 26225-79-6: sandre }
    classes: [pesticides]
  - name: éthoxysulfuron
    cas: { 126801-58-9: sandre }
    classes: [pesticides]
  - name: fénoprop
    cas: { 93-72-1: ephy }
    synonyms: ['2,4,5-TP']
    classes: [pesticides]
  - name: fénoxaprop-éthyl
    cas: { 66441-23-4: clp }
    classes: [pesticides, skin-sensitisers]
  - name: fénoxaprop-P
    cas: { 113158-40-0: sandre }
    classes: [pesticides]
  - name: fénoxaprop-P-éthyl
    cas: { 71283-80-2: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: fénuron
    cas: { 101-42-8: sandre }
    classes: [pesticides]
  - name: flamprop-méthyl
    cas: { 52756-25-9: sandre }
    classes: [pesticides]
  - name: flamprop-isopropyl
    cas: { 52756-22-6: sandre }
    classes: [pesticides]
  - name: flamprop-M
    cas: { 90134-59-1: sandre }
    classes: [pesticides]
  - name: flazasulfuron
    cas: { 104040-78-0: sandre }
    classes: [pesticides]
  - name: florasulame
    cas: { 145701-23-1: sandre }
    synonyms: [florasulam]
    classes: [pesticides]
  - name: florpyrauxifène-benzyl
    cas: { 1390661-72-9: sandre }
    synonyms: [florpyrauxyfen benzyl]
    classes: [pesticides]
  - name: fluazifop-butyl
    cas: { 69806-50-4: clp }
    classes: [pesticides]
  - name: fluazifop-P
    cas: { 83066-88-0: sandre }
    classes: [pesticides]
  - name: fluazifop-P-butyl
    cas: { 79241-46-6: sandre }
    synonyms: [Fusilade]
    classes: [pesticides]
  - name: flufénacet
    cas: { 142459-58-3: sandre }
    synonyms: [thiafluamide]
    classes: [pesticides, skin-sensitisers]
  - name: flumioxazine
    cas: { 103361-09-7: sandre }
    synonyms: [flumioxazin]
    classes: [pesticides]
  - name: fluométuron
    cas: { 2164-17-2: sandre }
    classes: [pesticides]
  - name: fluorodifène
    cas: { 15457-05-3: sandre }
    synonyms: [fluorodifen]
    classes: [pesticides]
  - name: fluoroglycofène-éthyl
    cas: { 77501-90-7: pubchem }
    synonyms: [fluoroglycofen-ethyl]
    classes: [pesticides]
  - name: flupoxame
    cas: { 119126-15-7: sandre }
    synonyms: [flupoxam]
    classes: [pesticides]
  - name: flupyrsulfuron-méthyl
    cas: { 144740-54-5: c3po }
    classes: [pesticides]
  - name: flurénol
    cas: { 467-69-6: clp }
    classes: [pesticides]
  - name: fluridone
    cas: { 59756-60-4: sandre }
    classes: [pesticides]
  - name: flurochloridone
    cas: { 61213-25-0: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: fluroxypyr
    cas: { 69377-81-7: sandre }
    synonyms: [Starane]
    classes: [pesticides]
  - name: fluroxypyr-meptyl
    cas: { 81406-37-3: sandre }
    classes: [pesticides]
  - name: flurtamone
    cas: { 96525-23-4: sandre }
    classes: [pesticides]
  - name: fomésafène
    cas: { 72178-02-0: sandre }
    synonyms: [fomesafen]
    classes: [pesticides]
  - name: foramsulfuron
    cas: { 173159-57-4: sandre }
    classes: [pesticides]
  - name: fosamine-ammonium
    cas: { 25954-13-6: sandre }
    classes: [pesticides]
  - name: halauxifène
    cas: { 943832-60-8: sandre }
    synonyms: [halauxifen]
    classes: [pesticides]
  - name: halauxifène-méthyl
    cas: { 943831-98-9: sandre }
    synonyms: [halauxifen-methyl]
    classes: [pesticides]
  - name: halosulfuron-méthyl
    cas: { 100784-20-1: sandre }
    classes: [pesticides]
  - name: haloxyfop
    cas: { 69806-34-4: sandre }
    classes: [pesticides]
  - name: haloxyfop-éthoxyéthyl
    cas: { 87237-48-7: sandre }
    classes: [pesticides]
  - name: haloxyfop-P-méthyl
    cas: { 72619-32-0: sandre }
    synonyms: [haloxyfop-R]
    classes: [pesticides]
  - name: hexazinone
    cas: { 51235-04-2: sandre }
    synonyms: [Velpar]
    classes: [pesticides]
  - name: imazaméthabenz
    cas: { 100728-84-5: sandre }
    classes: [pesticides]
  - name: imazaméthabenz-méthyl
    cas: { 81405-85-8: sandre }
    classes: [pesticides]
  - name: imazamox
    cas: { 114311-32-9: sandre }
    classes: [pesticides]
  - name: imazapyr
    cas: { 81334-34-1: sandre }
    classes: [pesticides]
  - name: imazéthapyr
    cas: { 81335-77-5: sandre }
    classes: [pesticides]
  - name: iodosulfuron
    cas: { 185119-76-0: sandre }
    classes: [pesticides]
  - name: iodosulfuron-méthyl-sodium
    cas: { 144550-36-7: sandre }
    classes: [pesticides]
  - name: isocarbamide
    cas: { 30979-48-7: sandre }
    classes: [pesticides]
  - name: isopropaline
    cas: { 33820-53-0: sandre }
    synonyms: [isopropalin]
    classes: [pesticides]
  - name: isoproturon
    cas: { 34123-59-6: sandre }
    classes: [pesticides]
  - name: isoxabène
    cas: { 82558-50-7: sandre }
    synonyms: [isoxaben]
    classes: [pesticides]
  - name: isoxadifène-éthyl
    cas: { 163520-33-0: sandre }
    synonyms: [isoxadifen-éthyle]
    classes: [pesticides, skin-sensitisers]
  - name: isoxaflutole
    cas: { 141112-29-0: sandre }
    classes: [pesticides]
  - name: karbutilate
    cas: { 4849-32-5: sandre }
    classes: [pesticides]
  - name: lénacile
    cas: { 2164-08-1: sandre }
    synonyms: [lenacil, Venzar]
    classes: [pesticides]
  - name: linuron
    cas: { 330-55-2: sandre }
    synonyms: [Afalon]
    classes: [pesticides]
  - name: mécoprop
    cas: { 93-65-2: tsca, 7085-19-0: ephy }
    synonyms: [MCPP]
    classes: [pesticides]
  - name: mécoprop-P
    cas: { 16484-77-8: sandre }
    synonyms: [MCPP-P]
    classes: [pesticides]
  - name: méfénacet
    cas: { 73250-68-7: sandre }
    classes: [pesticides]
  - name: méfenpyr-diéthyl
    cas: { 135590-91-9: sandre }
    classes: [pesticides]
  - name: mésosulfuron
    cas: { 400852-66-6: sandre }
    classes: [pesticides]
  - name: mésosulfuron-méthyl
    cas: { 208465-21-8: sandre }
    classes: [pesticides]
  - name: mésotrione
    cas: { 104206-82-8: sandre }
    synonyms: [Callisto]
    classes: [pesticides]
  - name: métamitrone
    cas: { 41394-05-2: sandre }
    synonyms: [metamitron, Goltix]
    classes: [pesticides]
  - name: métazachlore
    cas: { 67129-08-2: sandre }
    synonyms: [metazachlor, Butisan]
    classes: [pesticides, skin-sensitisers]
  - name: méthabenzthiazuron
    cas: { 18691-97-9: sandre }
    synonyms: [Tribunil]
    classes: [pesticides]
  - name: méthazole
    cas: { 20354-26-1: clp }
    classes: [pesticides]
  - name: méthoprotryne
    cas: { 841-06-5: sandre }
    classes: [pesticides]
  - name: métobromuron
    cas: { 3060-89-7: sandre }
    classes: [pesticides]
  - name: métolachlore
    cas: { 51218-45-2: ephy }
    synonyms: [metolachlor]
    classes: [pesticides]
  - name: S-métolachlore
    cas: { 87392-12-9: c3po }
    synonyms: [S-metolachlor, Dual Gold, Mercantor]
    classes: [pesticides, skin-sensitisers]
  - name: métosulame
    cas: { 139528-85-1: sandre }
    synonyms: [metosulam]
    classes: [pesticides]
  - name: métoxuron
    cas: { 19937-59-8: sandre }
    classes: [pesticides]
  - name: métribuzine
    cas: { 21087-64-9: sandre }
    synonyms: [metribuzin, Sencoral]
    classes: [pesticides]
  - name: metsulfuron-méthyl
    cas: { 74223-64-6: sandre }
    classes: [pesticides]
  - name: molinate
    cas: { 2212-67-1: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: monalide
    cas: { 7287-36-7: sandre }
    classes: [pesticides]
  - name: monolinuron
    cas: { 1746-81-2: sandre }
    classes: [pesticides]
  - name: monuron
    cas: { 150-68-5: sandre }
    classes: [pesticides]
  - name: napropamide
    cas: { 15299-99-7: c3po }
    synonyms: [Devrinol]
    classes: [pesticides]
  - name: naptalame
    cas: { 132-66-1: sandre }
    synonyms: [naptalam]
    classes: [pesticides]
  - name: néburon
    cas: { 555-37-3: sandre }
    classes: [pesticides]
  - name: nicosulfuron
    cas: { 111991-09-4: sandre }
    synonyms: [Milagro]
    classes: [pesticides]
  - name: nitraline
    cas: { 4726-14-1: sandre }
    synonyms: [nitralin]
    classes: [pesticides]
  - name: nitrofène
    cas: { 1836-75-5: sandre }
    synonyms: [nitrofen]
    classes: [pesticides]
  - name: norflurazon
    cas: { 27314-13-2: sandre }
    classes: [pesticides]
  - name: oryzalin
    cas: { 19044-88-3: sandre }
    synonyms: [Surflan]
    classes: [pesticides]
  - name: oxadiargyl
    cas: { 39807-15-3: sandre }
    classes: [pesticides]
  - name: oxadiazon
    cas: { 19666-30-9: sandre }
    synonyms: [Ronstar]
    classes: [pesticides]
  - name: oxasulfuron
    cas: { 144651-06-9: sandre }
    classes: [pesticides]
  - name: oxyfluorfène
    cas: { 42874-03-3: sandre }
    synonyms: [oxyfluorfen]
    classes: [pesticides]
  - name: pébulate
    cas: { 1114-71-2: sandre }
    classes: [pesticides]
  - name: pendiméthaline
    cas: { 40487-42-1: sandre }
    synonyms: [pendimethalin, Prowl]
    classes: [pesticides]
  - name: pénoxsulame
    cas: { 219714-96-2: sandre }
    synonyms: [penoxsulam]
    classes: [pesticides]
  - name: pentanochlore
    cas: { 2307-68-8: sandre }
    synonyms: [pentanochlor]
    classes: [pesticides]
  - name: perfluidone
    cas: { 37924-13-3: clp }
    classes: [pesticides]
  - name: péthoxamide
    cas: { 106700-29-2: sandre }
    synonyms: [pethoxamid]
    classes: [pesticides, skin-sensitisers]
  - name: phenmédiphame
    cas: { 13684-63-4: sandre }
    synonyms: [phenmedipham, Betanal]
    classes: [pesticides]
  - name: piclorame
    cas: { 1918-02-1: sandre }
    synonyms: [picloram, Tordon]
    classes: [pesticides]
  - name: picolinafène
    cas: { 137641-05-5: sandre }
    synonyms: [picolinafen]
    classes: [pesticides]
  - name: pinoxadène
    cas: { 243973-20-8: sandre }
    synonyms: [pinoxaden]
    classes: [pesticides, skin-sensitisers]
  - name: prétilachlore
    cas: { 51218-49-6: sandre }
    synonyms: [pretilachlor]
    classes: [pesticides]
  - name: profoxydime
    cas: { 139001-49-3: sandre }
    synonyms: [profoxydim]
    classes: [pesticides, skin-sensitisers]
  - name: prométryne
    cas: { 7287-19-6: sandre }
    synonyms: [prometryn]
    classes: [pesticides]
  - name: propachlore
    cas: { 1918-16-7: sandre }
    synonyms: [propachlor, Ramrod]
    classes: [pesticides, skin-sensitisers]
  - name: propanil
    cas: { 709-98-8: sandre }
    classes: [pesticides]
  - name: propaquizafop
    cas: { 111479-05-1: sandre }
    classes: [pesticides]
  - name: propazine
    cas: { 139-40-2: sandre }
    classes: [pesticides]
  - name: prophame
    cas: { 122-42-9: sandre }
    synonyms: [propham]
    classes: [pesticides]
  - name: propoxycarbazone
    cas: { 145026-81-9: sandre, 181274-15-7: ephy }
    classes: [pesticides]
  - name: propyzamide
    cas: { 23950-58-5: sandre }
    synonyms: [Kerb]
    classes: [pesticides]
  - name: prosulfocarbe
    cas: { 52888-80-9: sandre }
    synonyms: [prosulfocarb]
    classes: [pesticides, skin-sensitisers]
  - name: prosulfuron
    cas: { 94125-34-5: sandre }
    classes: [pesticides]
  - name: pyraflufène-éthyl
    cas: { 129630-19-9: sandre }
    synonyms: [pyraflufen-ethyl]
    classes: [pesticides]
  - name: pyridate
    cas: { 55512-33-9: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: pyroxsulame
    cas: { 422556-08-9: sandre }
    synonyms: [pyroxsulam]
    classes: [pesticides, skin-sensitisers]
  - name: quinclorac
    cas: { 84087-01-4: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: quinmérac
    cas: { 90717-03-6: sandre }
    classes: [pesticides]
  - name: quinoclamine
    cas: { 2797-51-5: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: quizalofop-éthyl
    cas: { 76578-14-8: pubchem }
    classes: [pesticides]
  - name: quizalofop-P-éthyl
    cas: { 100646-51-3: sandre }
    classes: [pesticides]
  - name: quizalofop-P-téfuryl
    cas: { 119738-06-6: ephy, 200509-41-7: clp }
    classes: [pesticides]
  - name: rimsulfuron
    cas: { 122931-48-0: sandre }
    classes: [pesticides]
  - name: secbuméton
    cas: { 26259-45-0: sandre }
    classes: [pesticides]
  - name: séthoxydime
    cas: { 74051-80-2: sandre }
    synonyms: [sethoxydim]
    classes: [pesticides]
  - name: siduron
    cas: { 1982-49-6: sandre }
    classes: [pesticides]
  - name: simazine
    cas: { 122-34-9: sandre }
    synonyms: [Gesatope]
    classes: [pesticides]
  - name: sulcotrione
    cas: { 99105-77-8: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: sulfosulfuron
    cas: { 141776-32-1: sandre }
    classes: [pesticides]
  - name: tébutame
    cas: { 35256-85-0: sandre }
    synonyms: [tebutam]
    classes: [pesticides]
  - name: tébuthiuron
    cas: { 34014-18-1: sandre }
    classes: [pesticides]
  - name: tembotrione
    cas: { 335104-84-2: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: tépraloxydime
    cas: { 149979-41-9: sandre }
    synonyms: [tepraloxydim]
    classes: [pesticides]
  - name: terbacile
    cas: { 5902-51-2: sandre }
    synonyms: [terbacil]
    classes: [pesticides]
  - name: terbuméton
    cas: { 33693-04-8: sandre }
    classes: [pesticides]
  - name: terbuthylazine
    cas: { 5915-41-3: sandre }
    classes: [pesticides]
  - name: terbutryne
    cas: { 886-50-0: sandre }
    synonyms: [terbutryn]
    classes: [pesticides]
  - name: thiazafluron
    cas: { 25366-23-8: sandre }
    classes: [pesticides]
  - name: thiencarbazone-méthyl
    cas: { 317815-83-1: sandre }
    classes: [pesticides]
  - name: thifensulfuron-méthyl
    cas: { 79277-27-3: sandre }
    classes: [pesticides]
  - name: thiobencarbe
    cas: { 28249-77-6: ephy }
    synonyms: [thiobencarb]
    classes: [pesticides]
  - name: tiocarbazil
    cas: { 36756-79-3: sandre }
    classes: [pesticides]
  - name: tralkoxydime
    cas: { 87820-88-0: sandre }
    synonyms: [tralkoxydim]
    classes: [pesticides]
  - name: triallate
    cas: { 2303-17-5: sandre }
    synonyms: [Avadex]
    classes: [pesticides, skin-sensitisers]
  - name: triasulfuron
    cas: { 82097-50-5: sandre }
    classes: [pesticides]
  - name: tribénuron-méthyl
    cas: { 101200-48-0: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: triclopyr
    cas: { 55335-06-3: sandre, 64700-56-7: sandre, 57213-69-1: sandre }
    synonyms: [Garlon]
    classes: [pesticides]
  - name: tridiphane
    cas: { 58138-08-2: sandre }
    classes: [pesticides]
  - name: triétazine
    cas: { 1912-26-1: sandre }
    classes: [pesticides]
  - name: trifluraline
    cas: { 1582-09-8: sandre }
    synonyms: [trifluralin, Treflan]
    classes: [pesticides, skin-sensitisers]
  - name: triflusulfuron-méthyl
    cas: { 126535-15-7: sandre }
    classes: [pesticides]
  - name: tritosulfuron
    cas: { 142469-14-5: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: vernolate
    cas: { 1929-77-7: sandre }
    classes: [pesticides]
