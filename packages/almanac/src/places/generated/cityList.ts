// Made by scripts/makeCityList.ts. Do not edit.
// Adapted from the data of GeoNames (geonames.org), under CC BY 4.0.

/** A row an area: country, province, and the words that find it. */
export const AREAS: string = `China|Shanghai|china cn shanghai
Türkiye||turkiye tr turkey
Argentina||argentina ar
India||india in
Mexico||mexico mx
China|Beijing|china cn beijing
Pakistan||pakistan pk
China|Tianjin|china cn tianjin
China|Guangdong|china cn guangdong
Russia||russia ru
Bangladesh||bangladesh bd
South Korea||south korea kr
Brazil||brazil br
China|Hubei|china cn hubei
Nigeria||nigeria ng
Indonesia||indonesia id
Japan||japan jp
United States|New York|united states us usa of america new york ny
Taiwan||taiwan tw
Congo - Kinshasa||congo kinshasa cd
Peru||peru pe
Egypt||egypt eg
Colombia||colombia co
United Kingdom|England|united kingdom gb uk great britain england
China|Chongqing|china cn chongqing
China|Sichuan|china cn sichuan
Iraq||iraq iq
China|Jiangsu|china cn jiangsu
Iran||iran ir
Hong Kong||hong kong hk
China|Shaanxi|china cn shaanxi
China|Liaoning|china cn liaoning
China|Zhejiang|china cn zhejiang
China|Heilongjiang|china cn heilongjiang
China|Shandong|china cn shandong
Thailand||thailand th
Chile||chile cl
Australia|New South Wales|australia au new south wales nsw
Myanmar (Burma)||myanmar burma mm
China|Henan|china cn henan
Australia|Victoria|australia au victoria
Saudi Arabia||saudi arabia sa
China|Jilin|china cn jilin
United States|California|united states us usa of america california ca
China|Yunnan|china cn yunnan
Côte d’Ivoire||cote d ivoire ci
Singapore||singapore sg
China|Fujian|china cn fujian
China|Gansu|china cn gansu
Vietnam||vietnam vn viet nam
South Africa||south africa za
China|Shanxi|china cn shanxi
Germany||germany de
China|Hebei|china cn hebei
China|Anhui|china cn anhui
Spain||spain es
North Korea||north korea kp
Morocco||morocco ma
China|Hunan|china cn hunan
Afghanistan||afghanistan af
China|Xinjiang|china cn xinjiang
Venezuela||venezuela ve
United Arab Emirates||united arab emirates ae uae
Ukraine||ukraine ua
Angola||angola ao
Philippines||philippines ph
Ethiopia||ethiopia et
Kenya||kenya ke
United States|Illinois|united states us usa of america illinois il
Tanzania||tanzania tz
Canada|Ontario|canada ca ontario
Somalia||somalia so
Senegal||senegal sn
China|Jiangxi|china cn jiangxi
Italy||italy it
United States|Texas|united states us usa of america texas tx
Dominican Republic||dominican republic do
Australia|Queensland|australia au queensland qld
Cuba||cuba cu
France||france fr
Kazakhstan||kazakhstan kz
China|Hainan|china cn hainan
Uzbekistan||uzbekistan uz
Algeria||algeria dz
Sudan||sudan sd
Ghana||ghana gh
Ecuador||ecuador ec
China|Inner Mongolia|china cn inner mongolia
Yemen||yemen ye
Lebanon||lebanon lb
Australia|Western Australia|australia au western wa
Romania||romania ro
Guinea||guinea gn
Belarus||belarus by
Hungary||hungary hu
Poland||poland pl
Austria||austria at
Syria||syria sy
Canada|Quebec|canada ca quebec qc
Cambodia||cambodia kh
United States|Pennsylvania|united states us usa of america pennsylvania pa
United States|Arizona|united states us usa of america arizona az
Zimbabwe||zimbabwe zw
Sweden||sweden se
Paraguay||paraguay py
Malaysia||malaysia my
Nepal||nepal np
Madagascar||madagascar mg
Bolivia||bolivia bo
Uganda||uganda ug
Cameroon||cameroon cm
India|Haryana|india in haryana
Mali||mali ml
Congo - Brazzaville||congo brazzaville cg
Jordan||jordan jo
Serbia||serbia rs
Uruguay||uruguay uy
Zambia||zambia zm
Haiti||haiti ht
Australia|South Australia|australia au south sa
Indonesia|West Java|indonesia id west java
Mozambique||mozambique mz
China|Guizhou|china cn guizhou
Czechia||czechia cz czech republic
Denmark||denmark dk
Bulgaria||bulgaria bg
Libya||libya ly
Azerbaijan||azerbaijan az
Armenia||armenia am
Burkina Faso||burkina faso bf
Georgia||georgia ge
Ireland||ireland ie
Canada|Alberta|canada ca alberta ab
Belgium||belgium be
Guatemala||guatemala gt
Nicaragua||nicaragua ni
Liberia||liberia lr
Jamaica||jamaica jm
Kyrgyzstan||kyrgyzstan kg
United States|Florida|united states us usa of america florida fl
Honduras||honduras hn
United States|Ohio|united states us usa of america ohio oh
Mongolia||mongolia mn
United States|Indiana|united states us usa of america indiana in
United States|North Carolina|united states us usa of america north carolina nc
China|Guangxi|china cn guangxi
Sierra Leone||sierra leone sl
Israel||israel il
Oman||oman om
Benin||benin bj
Niger||niger ne
China|Qinghai|china cn qinghai
Togo||togo tg
Rwanda||rwanda rw
Latvia||latvia lv
Netherlands||netherlands nl
Turkmenistan||turkmenistan tm
Chad||chad td
Croatia||croatia hr
Bosnia & Herzegovina||bosnia herzegovina ba
Tunisia||tunisia tn
United States|Washington|united states us usa of america washington wa
United States|Colorado|united states us usa of america colorado co
Tajikistan||tajikistan tj
United States|Michigan|united states us usa of america michigan mi
India|Uttar Pradesh|india in uttar pradesh
Mexico|Nuevo León|mexico mx nuevo leon
United States|Massachusetts|united states us usa of america massachusetts ma
Greece||greece gr
Mauritania||mauritania mr
United States|Tennessee|united states us usa of america tennessee tn
Sri Lanka||sri lanka lk
Malawi||malawi mw
Kuwait||kuwait kw
Moldova||moldova md
United States|Oregon|united states us usa of america oregon or
Canada|Manitoba|canada ca manitoba mb
United States|Oklahoma|united states us usa of america oklahoma ok
Djibouti||djibouti dj
United States|Nevada|united states us usa of america nevada nv
United States|Maryland|united states us usa of america maryland md
United States|District of Columbia|united states us usa of america district columbia dc
United States|Wisconsin|united states us usa of america wisconsin wi
Canada|British Columbia|canada ca british columbia bc
United Kingdom|Scotland|united kingdom gb uk great britain scotland
Norway||norway no
Gabon||gabon ga
Eritrea||eritrea er
United States|New Mexico|united states us usa of america new mexico nm
Finland||finland fi
Kosovo||kosovo xk
Central African Republic||central african republic cf
Lithuania||lithuania lt
Mexico|Mexico City|mexico mx city
El Salvador||el salvador sv
Macao||macao mo
Portugal||portugal pt
United States|Missouri|united states us usa of america missouri mo
China|Ningxia|china cn ningxia
North Macedonia||north macedonia mk
United States|Georgia|united states us usa of america georgia ga
United States|Virginia|united states us usa of america virginia va
South Sudan||south sudan ss
United Kingdom|Wales|united kingdom gb uk great britain wales
United States|Nebraska|united states us usa of america nebraska ne
Slovakia||slovakia sk
Puerto Rico||puerto rico pr
New Zealand||new zealand nz
United States|Minnesota|united states us usa of america minnesota mn
Palestinian Territories||palestinian territories ps
Panama||panama pa
Estonia||estonia ee
United States|Kansas|united states us usa of america kansas ks
United States|Louisiana|united states us usa of america louisiana la
Guinea-Bissau||guinea bissau gw
Albania||albania al
United States|Hawaii|united states us usa of america hawaii hi
Australia|Australian Capital Territory|australia au australian capital territory act
Canada|Nova Scotia|canada ca nova scotia ns
Qatar||qatar qa
Switzerland||switzerland ch
Gambia||gambia gm
Costa Rica||costa rica cr
Burundi||burundi bi
United States|Kentucky|united states us usa of america kentucky ky
United States|Alaska|united states us usa of america alaska ak
Papua New Guinea||papua new guinea pg
United States|New Jersey|united states us usa of america new jersey nj
United Kingdom|Northern Ireland|united kingdom gb uk great britain northern ireland
Slovenia||slovenia si
Namibia||namibia na
Guyana||guyana gy
Bahamas||bahamas bs
Suriname||suriname sr
Australia|Tasmania|australia au tasmania
United States|Alabama|united states us usa of america alabama al
United States|Iowa|united states us usa of america iowa ia
Botswana||botswana bw
Cyprus||cyprus cy
Canada|Saskatchewan|canada ca saskatchewan sk
United States|Arkansas|united states us usa of america arkansas ar
Laos||laos la
Western Sahara||western sahara eh
United States|Utah|united states us usa of america utah ut
United States|Rhode Island|united states us usa of america rhode island ri
Equatorial Guinea||equatorial guinea gq
United States|South Dakota|united states us usa of america south dakota sd
United States|Mississippi|united states us usa of america mississippi ms
Mauritius||mauritius mu
Timor-Leste||timor leste tl
United States|Connecticut|united states us usa of america connecticut ct
Bahrain||bahrain bh
United States|Idaho|united states us usa of america idaho id
Réunion||reunion re
Montenegro||montenegro me
United States|South Carolina|united states us usa of america south carolina sc
Australia|Northern Territory|australia au northern territory nt
Curaçao||curacao cw
Mexico|Zacatecas|mexico mx zacatecas
Iceland||iceland is
China|Tibet|china cn tibet
United States|North Dakota|united states us usa of america north dakota nd
Lesotho||lesotho ls
Mexico|Chihuahua|mexico mx chihuahua
Cape Verde||cape verde cv
Eswatini||eswatini sz
United States|Montana|united states us usa of america montana mt
United States|New Hampshire|united states us usa of america new hampshire nh
Canada|New Brunswick|canada ca new brunswick nb
Indonesia|Yogyakarta|indonesia id yogyakarta
Maldives||maldives mv
Canada|Newfoundland and Labrador|canada ca newfoundland and labrador nl
Bhutan||bhutan bt
Barbados||barbados bb
New Caledonia||new caledonia nc
Martinique||martinique mq
Fiji||fiji fj
Luxembourg||luxembourg lu
United States|Delaware|united states us usa of america delaware de
Trinidad & Tobago||trinidad tobago tt
United States|Maine|united states us usa of america maine me
Brunei||brunei bn
United States|Wyoming|united states us usa of america wyoming wy
French Guiana||french guiana gf
Belize||belize bz
Solomon Islands||solomon islands sb
Mayotte||mayotte yt
São Tomé & Príncipe||sao tome principe st
U.S. Virgin Islands||u s virgin islands vi
Northern Mariana Islands||northern mariana islands mp
Comoros||comoros km
Samoa||samoa ws
Kiribati||kiribati ki
Vanuatu||vanuatu vu
Monaco||monaco mc
Aruba||aruba aw
Cayman Islands||cayman islands ky
Jersey||jersey je
Gibraltar||gibraltar gi
French Polynesia||french polynesia pf
Isle of Man||isle of man im
Marshall Islands||marshall islands mh
St. Vincent & Grenadines||st vincent grenadines vc
Antigua & Barbuda||antigua barbuda ag
Seychelles||seychelles sc
Tonga||tonga to
Andorra||andorra ad
St. Lucia||st lucia lc
Dominica||dominica dm
Guernsey||guernsey gg
Greenland||greenland gl
Cook Islands||cook islands ck
Faroe Islands||faroe islands fo
St. Kitts & Nevis||st kitts nevis kn
American Samoa||american samoa as
Guadeloupe||guadeloupe gp
Åland Islands||aland islands ax
British Virgin Islands||british virgin islands vg
Grenada||grenada gd
Malta||malta mt
St. Pierre & Miquelon||st pierre miquelon pm
St. Barthélemy||st barthelemy bl
St. Martin||st martin mf
Liechtenstein||liechtenstein li
San Marino||san marino sm
Tuvalu||tuvalu tv
Turks & Caicos Islands||turks caicos islands tc
Caribbean Netherlands||caribbean netherlands bq
Falkland Islands||falkland islands fk
Svalbard & Jan Mayen||svalbard jan mayen sj
Anguilla||anguilla ai
Sint Maarten||sint maarten sx
Wallis & Futuna||wallis futuna wf
Nauru||nauru nr
Guam||guam gu
Montserrat||montserrat ms
Bermuda||bermuda bm
Norfolk Island||norfolk island nf
Vatican City||vatican city va
St. Helena||st helena sh
Niue||niue nu
Christmas Island||christmas island cx
Cocos (Keeling) Islands||cocos keeling islands cc
Pitcairn Islands||pitcairn islands pn
French Southern Territories||french southern territories tf
South Georgia & South Sandwich Islands||south georgia sandwich islands gs
Micronesia||micronesia fm
Palau||palau pw`;

/** Largest first: name, latitude, longitude, row of its area, and spellings if not just the name. */
export const CITY_ROWS: string = `Shanghai|31.22|121.46|0|shanghai 上海
Istanbul|41.01|28.95|1
Buenos Aires|-34.61|-58.38|2|buenosaires
Mumbai|19.07|72.88|3|mumbai bombay
Mexico City|19.43|-99.13|4|mexicocity ciudaddemexico
Beijing|39.91|116.4|5|beijing peking 北京
Karachi|24.86|67.01|6
Tianjin|39.14|117.18|7|tianjin 天津
Guangzhou|23.12|113.25|8|guangzhou 广州 廣州
Delhi|28.65|77.23|3
Moscow|55.75|37.62|9
Shenzhen|22.55|114.07|8|shenzhen 深圳
Dhaka|23.71|90.41|10
Seoul|37.57|126.98|11|seoul 서울
São Paulo|-23.55|-46.64|12|saopaulo
Wuhan|30.58|114.27|13|wuhan 武汉 武漢
Lagos|6.45|3.39|14
Jakarta|-6.21|106.85|15
Tokyo|35.69|139.69|16|tokyo 東京 东京
New York City|40.71|-74.01|17|newyorkcity nyc
Dongguan|23.02|113.75|8
Taipei|25.05|121.53|18|taipei 台北 臺北
Kinshasa|-4.33|15.31|19
Lima|-12.04|-77.03|20
Cairo|30.06|31.25|21
Bogotá|4.61|-74.08|22|bogota
London|51.51|-0.13|23
Chongqing|29.56|106.55|24|chongqing 重庆 重慶
Chengdu|30.67|104.07|25|chengdu 成都
Baghdad|33.34|44.4|26
Nanjing|32.06|118.78|27|nanjing 南京
Tehran|35.69|51.42|28
Nanchong|30.8|106.08|25
Hong Kong|22.28|114.17|29|hongkong 香港
Xi’an|34.26|108.93|30|xian 西安
Lahore|31.56|74.35|6
Shenyang|41.79|123.43|31|shenyang 沈阳 瀋陽
Hangzhou|30.29|120.16|32|hangzhou 杭州
Rio de Janeiro|-22.91|-43.18|12|riodejaneiro
Harbin|45.75|126.65|33|harbin 哈尔滨 哈爾濱
Tai’an|36.19|117.12|34|taian
Suzhou|31.3|120.6|27
Shantou|23.37|116.71|8
Bangkok|13.75|100.5|35
Bengaluru|12.97|77.59|3|bengaluru bangalore
Saint Petersburg|59.94|30.31|9|saintpetersburg stpetersburg
Santiago|-33.46|-70.65|36
Kolkata|22.56|88.36|3|kolkata calcutta
Sydney|-33.87|151.21|37
Yangon|16.81|96.16|38
Jinan|36.67|117|34|jinan 济南 濟南
Chennai|13.09|80.28|3|chennai madras
Zhengzhou|34.76|113.65|39|zhengzhou 郑州 鄭州
Melbourne|-37.81|144.96|40
Riyadh|24.69|46.72|41
Changchun|43.88|125.32|42
Dalian|38.91|121.6|31|dalian 大连 大連
Los Angeles|34.05|-118.24|43|losangeles la
Chittagong|22.34|91.83|10
Kunming|25.04|102.72|44|kunming 昆明
Alexandria|31.2|29.92|21
Ahmedabad|23.03|72.59|3
Qingdao|36.06|120.38|34|qingdao 青岛 青島
Busan|35.1|129.03|11|busan pusan 부산
Abidjan|5.35|-4|45
Kano|12|8.52|14
Foshan|23.03|113.13|8
Hyderabad|17.38|78.46|3
Puyang|29.46|119.89|32
Yokohama|35.43|139.65|16|yokohama 横浜
Ibadan|7.38|3.91|14
Singapore|1.29|103.85|46|singapore 新加坡
Wuxi|31.57|120.29|27
Xiamen|24.48|118.08|47|xiamen 厦门 廈門
Ankara|39.92|32.85|1
Tianshui|34.58|105.74|48
Ningbo|29.88|121.55|32
Ho Chi Minh City|10.82|106.63|49|hochiminhcity saigon
Shiyan|32.65|110.78|13
Cape Town|-33.93|18.42|50|capetown
Taiyuan|37.87|112.56|51
Berlin|52.52|13.41|52
Tangshan|39.63|118.18|53
Hefei|31.86|117.28|54
Madrid|40.42|-3.7|55
Pyongyang|39.03|125.75|56
Casablanca|33.59|-7.61|57
Zibo|36.79|118.06|34
Zhongshan|21.32|110.57|8
Durban|-29.86|31.03|50
Changsha|28.2|112.97|58|changsha 长沙 長沙
Kabul|34.53|69.17|59
Ürümqi|43.8|87.6|60|urumqi
Caracas|10.49|-66.88|61
Dubai|25.08|55.31|62
Pune|18.52|73.86|3
Sūrat|21.2|72.83|3|surat
Jeddah|21.49|39.19|41
Shijiazhuang|38.04|114.48|53
Kanpur|26.47|80.35|3
Kyiv|50.45|30.52|63|kyiv kiev
Luanda|-8.84|13.23|64
Quezon City|14.65|121.05|65|quezoncity
Addis Ababa|9.02|38.75|66|addisababa
Nairobi|-1.28|36.82|67
Chicago|41.85|-87.65|68
Salvador|-12.97|-38.51|12
Jaipur|26.92|75.79|3
Dar es Salaam|-6.82|39.27|69|daressalaam
Lanzhou|36.06|103.84|48
Incheon|37.46|126.71|11|incheon 인천
Yunfu|22.93|112.04|8
Toronto|43.7|-79.42|70
Basrah|30.51|47.78|26
Osaka|34.69|135.5|16|osaka 大阪
Mogadishu|2.04|45.34|71
Daegu|35.87|128.59|11|daegu 대구
Faisalabad|31.42|73.09|6
İzmir|38.41|27.14|1|izmir
Dakar|14.69|-17.44|72
Lucknow|26.84|80.92|3
Giza|30.01|31.21|21
Fortaleza|-3.72|-38.54|12
Cali|3.44|-76.52|22
Surabaya|-7.25|112.75|15
Belo Horizonte|-19.92|-43.94|12|belohorizonte
Nanchang|28.68|115.85|73
Rome|41.89|12.51|74|rome roma
Mashhad|36.32|59.57|28
Brooklyn|40.65|-73.95|17
Houston|29.76|-95.36|75
Queens|40.68|-73.84|17
Nagpur|21.15|79.08|3
Maracaibo|10.67|-71.61|61
Brasília|-15.78|-47.93|12|brasilia
Santo Domingo|18.47|-69.89|76|santodomingo
Nagoya|35.18|136.91|16|nagoya 名古屋
Brisbane|-27.47|153.03|77
Havana|23.13|-82.38|78
Paris|48.85|2.35|79
Johannesburg|-26.2|28.04|50
Kowloon|22.32|114.18|29
Almaty|43.26|76.93|80
Dadonghai|18.22|109.51|81
Medellín|6.25|-75.56|22|medellin
Tashkent|41.26|69.22|82
Algiers|36.73|3.09|83
Khartoum|15.55|32.53|84
Accra|5.56|-0.2|85
Guayaquil|-2.2|-79.89|86
Ordos|39.61|109.78|87
Sanaa|15.35|44.21|88
Beirut|33.89|35.5|89
Perth|-31.95|115.86|90
Sapporo|43.07|141.35|16|sapporo 札幌
Jilin|43.85|126.56|42
Bucharest|44.43|26.11|91
Camayenne|9.54|-13.69|92
Indore|22.72|75.83|3
Iztapalapa|19.36|-99.06|4
Conakry|9.54|-13.68|92
Bayan Nur|40.74|107.39|87|bayannur
Maracay|10.24|-67.59|61
Medan|3.58|98.67|15
Rawalpindi|33.6|73.05|6
Minsk|53.9|27.57|93
Budapest|47.5|19.04|94
Mosul|36.34|43.12|26
Hamburg|53.55|9.99|52
Curitiba|-25.43|-49.27|12
Warsaw|52.23|21.01|95|warsaw warszawa
Bandung|-6.92|107.61|15
Soweto|-26.27|27.86|50
Vienna|48.21|16.37|96|vienna wien
Rabat|34.01|-6.83|57
Ecatepec de Morelos|19.6|-99.06|4|ecatepecdemorelos
Barcelona|41.39|2.16|55
Pretoria|-25.74|28.19|50
Aleppo|36.2|37.16|97
Montréal|45.51|-73.59|98|montreal
Kunshan|31.38|120.95|27
Manila|14.6|120.98|65
Patna|25.59|85.14|3
Bhopal|23.25|77.4|3
Manaus|-3.1|-60.02|12
Xinyang|32.12|114.07|39
Kaduna|10.53|7.44|14
Phnom Penh|11.56|104.92|99|phnompenh
Damascus|33.51|36.29|97
Philadelphia|39.95|-75.16|100
Phoenix|33.45|-112.07|101
Isfahan|32.65|51.67|28
Ludhiāna|30.91|75.85|3|ludhiana
Harare|-17.83|31.05|102
Kobe|34.69|135.18|16|kobe 神戸
Bekasi|-6.23|106.99|15
Kaohsiung|22.62|120.31|18|kaohsiung 高雄
Stockholm|59.33|18.07|103
Caloocan City|14.65|120.97|65|caloocancity
Guadalajara|20.67|-103.39|4
Manhattan|40.78|-73.97|17
Asunción|-25.29|-57.65|104|asuncion
Recife|-8.05|-34.88|12
Daejeon|36.35|127.38|11|daejeon 대전
San Antonio|29.42|-98.49|75|sanantonio
Kumasi|6.69|-1.62|85
Kota Bharu|6.12|102.24|105|kotabharu
Kyoto|35.02|135.75|16|kyoto 京都
Kuala Lumpur|3.14|101.69|105|kualalumpur
Karaj|35.83|50.99|28
Kathmandu|27.7|85.32|106
Palembang|-2.92|104.75|15
Multan|30.2|71.48|6
Tirunelveli|8.73|77.68|3
Puebla|19.04|-98.2|4
Hanoi|21.02|105.84|49
Kharkiv|49.98|36.25|63
Agra|27.18|78.02|3
Córdoba|-31.41|-64.18|2|cordoba
Tabriz|38.08|46.29|28
Novosibirsk|55.04|82.93|9
Gwangju|35.15|126.92|11|gwangju 광주
Bursa|40.2|29.06|1
Vadodara|22.3|73.21|3
Belém|-1.46|-48.5|12|belem
Fushun|41.89|123.94|31
Quito|-0.23|-78.52|86
San Diego|32.72|-117.16|43|sandiego
Fukuoka|33.6|130.42|16|fukuoka 福岡
Antananarivo|-18.91|47.54|107
Luoyang|34.68|112.45|39
Hyderabad|25.39|68.37|6
The Bronx|40.85|-73.87|17|thebronx
Valencia|10.16|-68.01|61
Gujranwala|32.16|74.19|6
Barranquilla|10.97|-74.78|22
Guankou|28.16|113.63|58
Lubumbashi|-11.66|27.48|19
Porto Alegre|-30.03|-51.23|12|portoalegre
Tangerang|-6.18|106.63|15
Najafgarh|28.61|76.98|3
Santa Cruz de la Sierra|-17.79|-63.18|108|santacruzdelasierra
Handan|36.6|114.47|53
Kampala|0.32|32.58|109
Yekaterinburg|56.85|60.61|9
Khulna|22.81|89.56|10
Douala|4.05|9.7|110
Gorakhpur|29.45|75.67|111
Sharjah|25.34|55.41|62
Mecca|21.43|39.83|41
Makassar|-5.15|119.43|15
Juárez|31.72|-106.46|4|juarez
Kawasaki|35.52|139.72|16
South Tangerang|-6.29|106.72|15|southtangerang
Baotou|40.58|110.02|87
Tijuana|32.5|-117|4
Dallas|32.78|-96.81|75
Medina|24.47|39.61|41
Yaoundé|3.87|11.52|110|yaounde
Bamako|12.65|-8|112
Nashik|20|73.79|3
Semarang|-6.99|110.42|15
Brazzaville|-4.27|15.28|113
Pimpri|18.62|73.81|3
Nizhniy Novgorod|56.33|44|9|nizhniynovgorod
Amman|31.96|35.95|114
Budta|7.2|124.44|65
Belgrade|44.8|20.47|115
Montevideo|-34.9|-56.19|116
Lusaka|-15.41|28.29|117
Xuchang|34.03|113.86|39
Kalyān|19.24|73.14|3|kalyan
Thāne|19.2|72.96|3|thane
Munich|48.14|11.58|52|munich munchen
Shiraz|29.61|52.53|28
Adana|36.99|35.33|1
Suwon|37.29|127.01|11|suwon 수원
León de los Aldama|21.13|-101.67|4|leondelosaldama
Milan|45.46|9.19|74|milan milano
Port-au-Prince|18.54|-72.34|118|portauprince
Adelaide|-34.93|138.6|119
Meerut|28.98|77.71|3
Nowrangapur|19.23|82.55|3
Faridabad|28.41|77.31|3
Peshawar|34.01|71.58|6
Davao|7.07|125.61|65
Mandalay|21.97|96.08|38
Yueyang|29.37|113.09|58
Santiago de los Caballeros|19.45|-70.7|76|santiagodeloscaballeros
Omdurman|15.64|32.48|84
Anshan|41.12|122.99|31
Tongshan|34.18|117.16|27
Ghāziābād|28.67|77.44|3|ghaziabad
Depok|-6.4|106.82|120
Saitama|35.91|139.66|16
Dombivli|19.22|73.08|3
Maputo|-25.97|32.58|121
Gustavo Adolfo Madero|19.49|-99.11|4|gustavoadolfomadero
Fuzhou|26.06|119.31|47
Rājkot|22.29|70.79|3|rajkot
Rosario|-32.95|-60.64|2
Guiyang|26.58|106.72|122
Goiânia|-16.68|-49.25|12|goiania
Guarulhos|-23.46|-46.53|12
Prague|50.09|14.42|123|prague praha
Varanasi|25.32|83.01|3
Batam|1.15|104.02|15
Copenhagen|55.68|12.57|124|copenhagen kobenhavn
Sofia|42.7|23.32|125
Tripoli|32.89|13.19|126
Port Harcourt|4.78|7.01|14|portharcourt
Hiroshima|34.4|132.45|16|hiroshima 広島
Zapopan|20.72|-103.38|4
Lijiang|26.87|100.22|44
Monterrey|25.68|-100.32|4
Samara|53.2|50.15|9
Omsk|54.99|73.37|9
Benin City|6.34|5.63|14|benincity
Malingao|7.16|124.47|65
Baku|40.38|49.89|127
Maiduguri|11.85|13.16|14
Kazan|55.79|49.12|9
Ciudad Nezahualcoyotl|19.4|-99.01|4|ciudadnezahualcoyotl
Yerevan|40.18|44.51|128
Amritsar|31.62|74.88|3
Ouagadougou|12.37|-1.53|129
Yono|35.88|139.63|16
Rostov-na-Donu|47.23|39.72|9|rostovnadonu
Allahābād|25.44|81.84|3|allahabad
Goyang-si|37.66|126.83|11|goyangsi
Gaziantep|37.06|37.38|1
Visakhapatnam|17.68|83.2|3
Sendai|38.27|140.87|16|sendai 仙台
Chelyabinsk|55.15|61.43|9
Datong|40.09|113.29|51
Tbilisi|41.69|44.83|130
Changshu City|31.65|120.74|27|changshucity
Taichung|24.15|120.68|18|taichung 台中 臺中
Xianyang|34.34|108.7|30
Ufa|54.74|55.97|9
Dnipro|48.46|35.04|63
Seongnam-si|37.44|127.14|11|seongnamsi
Campinas|-22.91|-47.06|12
Jabalpur|23.17|79.95|3
Hāora|22.58|88.32|3|haora
Huainan|32.63|117|54
San Jose|37.34|-121.89|43|sanjose
Donetsk|48.02|37.8|63
Dublin|53.33|-6.25|131
Calgary|51.05|-114.09|132
Brussels|50.85|4.35|133|brussels bruxelles
Aurangabad|19.88|75.34|3
Volgograd|48.72|44.5|9
Nova Iguaçu|-22.76|-43.45|12|novaiguacu
Jieyang|23.54|116.37|8
Odessa|46.48|30.73|63
Zhu Cheng City|36|119.4|34|zhuchengcity
Kitakyushu|33.85|130.85|16
Solāpur|17.67|75.91|3|solapur
Baoding|38.85|115.49|53
Guatemala City|14.64|-90.51|134|guatemalacity
Benxi|41.29|123.77|31
Birmingham|52.48|-1.9|23
Perm|58.01|56.25|9
Srinagar|34.09|74.81|3
Zaria|11.11|7.72|14
Managua|12.13|-86.25|135
Port Elizabeth|-33.96|25.61|50|portelizabeth
Fès|34.03|-5|57|fes
Cologne|50.93|6.95|52|cologne koln
Ulsan|35.54|129.32|11|ulsan 울산
Chandigarh|30.74|76.79|3
Coimbatore|11.01|76.97|3
Naples|40.85|14.27|74|naples napoli
Maceió|-9.67|-35.74|12|maceio
Cartagena|10.4|-75.51|22
Changzhou|31.77|119.95|27
Sulţānah|24.49|39.59|41|sultanah
Monrovia|6.3|-10.8|136
Kingston|18|-76.79|137
Erbil|36.18|44.01|26
Austin|30.27|-97.74|75
Krasnoyarsk|56.02|92.87|9
Nay Pyi Taw|19.75|96.13|38|naypyitaw
Jodhpur|26.27|73.01|3
Chiba|35.6|140.12|16
São Luís|-2.53|-44.3|12|saoluis
Madurai|9.92|78.12|3
Sale|34.05|-6.8|57
Huaibei|33.97|116.79|54
Cochabamba|-17.39|-66.16|108
Abobo|5.42|-4.02|45
Kaifeng|34.8|114.31|39
Abū Ghurayb|33.31|44.18|26|abughurayb
Qom|34.64|50.88|28
Bishkek|42.87|74.59|138
Guwahati|26.18|91.75|3
Aba|5.11|7.37|14
Pingdingshan|33.74|113.3|39
Gwalior|26.23|78.17|3
Qiqihar|47.34|123.96|33
Klang|3.04|101.44|105
Mendoza|-32.89|-68.83|2
Konya|37.87|32.48|1
Mbuji-Mayi|-6.14|23.59|19|mbujimayi
Vijayawada|16.51|80.65|3
Pikine|14.76|-17.39|72
Turin|45.07|7.69|74|turin torino
Mysore|12.3|76.64|3
Jacksonville|30.33|-81.66|139
Wenzhou|28|120.67|32
San Francisco|37.77|-122.42|43|sanfrancisco
Liverpool|53.41|-2.98|23
Saratov|51.54|46.01|9
Tegucigalpa|14.08|-87.21|140
Bucheon-si|37.5|126.78|11|bucheonsi
Columbus|39.96|-83|141
Voronezh|51.67|39.18|9
Ranchi|23.34|85.31|3
Ulaanbaatar|47.91|106.88|142|ulaanbaatar ulanbator
Takeo|10.99|104.78|99
Ahvaz|31.32|48.68|28
Arequipa|-16.4|-71.53|20
Padang|-0.95|100.35|15
Hubli|15.35|75.13|3
Marrakesh|31.63|-8|57
Denpasar|-8.65|115.22|15
Kampung Baru Subang|3.15|101.53|105|kampungbarusubang
Fort Worth|32.73|-97.32|75|fortworth ftworth
Indianapolis|39.77|-86.16|143
Charlotte|35.23|-80.84|144
Duque de Caxias|-22.79|-43.31|12|duquedecaxias
Jos|9.93|8.89|14
Valencia|39.47|-0.38|55
Ilorin|8.5|4.54|14
Callao|-12.06|-77.12|20
La Paz|-16.5|-68.15|108|lapaz
Ottawa|45.41|-75.7|70
Barquisimeto|10.06|-69.36|61
Chihuahua|28.64|-106.09|4
Nanning|22.82|108.32|145
Freetown|8.49|-13.24|146
Johor Bahru|1.47|103.76|105|johorbahru
Jerusalem|31.77|35.22|147
Bandar Lampung|-5.43|105.26|15|bandarlampung
Bogor|-6.59|106.79|15
Narela|28.85|77.09|3
Mombasa|-4.05|39.66|67
Cebu City|10.32|123.89|65|cebucity
Muscat|23.58|58.41|148
Zaporizhia|47.82|35.19|63
Marseille|43.3|5.38|79
Zarqa|32.07|36.09|114
Naucalpan de Juárez|19.48|-99.24|4|naucalpandejuarez
Çankaya|39.92|32.86|1|cankaya
Rahim Yar Khan|28.42|70.3|6|rahimyarkhan
Pasragad Branch|34.78|48.47|28|pasragadbranch
Boumerdas|36.77|3.48|83
Jalandhar|31.33|75.58|3
Thiruvananthapuram|8.49|76.95|3
Sakai|34.58|135.47|16
Anyang|36.1|114.38|39
San Miguel de Tucumán|-26.82|-65.22|2|sanmigueldetucuman
Cotonou|6.37|2.42|149
Salem|11.65|78.16|3
Mérida|20.98|-89.62|4|merida
Tiruchirappalli|10.82|78.7|3
Homs|34.73|36.72|97
Hohhot|40.81|111.65|87
Niamey|13.51|2.11|150
Tainan|22.99|120.21|18|tainan 台南 臺南
Shangyu|30.02|120.87|32
Łódź|51.77|19.47|95|lodz
Dammam|26.43|50.1|41
Xining|36.63|101.76|151
Kahrīz|34.38|47.06|28|kahriz
Kota|25.18|75.84|3
Natal|-5.79|-35.21|12
Bhubaneshwar|20.27|85.83|3
Qinhuangdao|39.93|119.59|53
Hengyang|26.89|112.62|58
Antalya|36.91|30.7|1
Kraków|50.06|19.94|95|krakow
Alīgarh|27.88|78.07|3|aligarh
Da Nang|16.07|108.22|49|danang
Pietermaritzburg|-29.62|30.39|50
Lomé|6.13|1.22|152|lome
Trujillo|-8.12|-79.03|20
Malang|-7.98|112.63|15
Ciudad Guayana|8.35|-62.64|61|ciudadguayana
Bareilly|28.37|79.43|3
Kigali|-1.95|30.06|153
Teresina|-5.09|-42.8|12
Xinxiang|35.19|113.8|39
São Bernardo do Campo|-23.69|-46.56|12|saobernardodocampo
Hegang|47.35|130.3|33
Riga|56.95|24.11|154
Amsterdam|52.37|4.89|155
Oyo|7.85|3.93|14
Quetta|30.18|67|6
Nottingham|52.95|-1.15|23
Campo Grande|-20.44|-54.65|12|campogrande
Ashgabat|37.95|58.38|156
Muzaffarābād|34.37|73.47|6|muzaffarabad
Bağcılar|41.04|28.86|1|bagcilar
As Sulaymānīyah|35.56|45.43|26|assulaymaniyah
San Luis Potosí|22.15|-100.98|4|sanluispotosi
Aguascalientes|21.88|-102.28|4
Cúcuta|7.89|-72.51|22|cucuta
Morādābād|28.84|78.78|3|moradabad
N'Djamena|12.11|15.04|157|ndjamena
Langfang|39.51|116.69|53
Zhumadian|32.98|114.03|39
Yantai|37.48|121.44|34
Lviv|49.84|24.02|63
Hermosillo|29.1|-110.98|4
Edmonton|53.55|-113.47|132
Jeonju|35.82|127.15|11|jeonju 전주
Saltillo|25.42|-101.01|4
Zhuzhou|27.83|113.15|58
Bhiwandi|19.3|73.06|3
Pekanbaru|0.52|101.44|15
Seville|37.38|-5.97|55|seville sevilla
Tol’yatti|53.53|49.35|9|tolyatti
Jaboatão|-8.18|-35|12|jaboatao
Shizuoka|34.98|138.38|16
Santo Domingo Oeste|18.5|-70|76|santodomingooeste
Rājshāhi|24.37|88.6|10|rajshahi
Santo Domingo Este|18.49|-69.86|76|santodomingoeste
City of Balikpapan|-1.24|116.89|15|cityofbalikpapan
Battagram|34.68|73.02|6
Changzhi|35.21|111.74|51
Bulawayo|-20.15|28.58|102
Zagreb|45.81|15.98|158
Agadir|30.42|-9.6|57
Sarajevo|43.85|18.36|159
La Plata|-34.92|-57.95|2|laplata
Tunis|36.82|10.17|160
Zhangjiakou|40.81|114.88|53
Zigong|29.34|104.78|25
Mexicali|32.63|-115.45|4
Fuxin|42.02|121.66|31
Enugu|6.44|7.5|14
Tangier|35.77|-5.8|57
Huangshi|30.25|115.05|13
Liaoyang|41.27|123.17|31
Sheffield|53.38|-1.47|23
Seattle|47.61|-122.33|161
Denver|39.74|-104.98|162
El Paso|31.76|-106.49|75|elpaso
Kumamoto|32.81|130.69|16
Raipur|21.23|81.63|3
General Santos|6.11|125.17|65|generalsantos
Dushanbe|38.54|68.78|163
Osasco|-23.53|-46.79|12
Detroit|42.33|-83.05|164
Culiacán|24.79|-107.39|4|culiacan
Matola|-25.96|32.46|121
Zaragoza|41.66|-0.88|55
Gorakhpur|26.77|83.37|165
Xiangtan|27.85|112.9|58
Guadalupe|25.68|-100.26|166
Acapulco de Juárez|16.85|-99.91|4|acapulcodejuarez
Ipoh|4.58|101.08|105
Mississauga|43.58|-79.66|70
Boston|42.36|-71.06|167
Puyang Chengguanzhen|35.71|115.01|39|puyangchengguanzhen
Nantong|32.03|120.87|27
Mudanjiang|44.58|129.6|33
Athens|37.98|23.73|168
Santo André|-23.66|-46.54|12|santoandre
Nouakchott|18.09|-15.98|169
Pointe-Noire|-4.78|11.86|113|pointenoire
Memphis|35.15|-90.05|170
Tlalnepantla|19.54|-99.2|4
Kryvyi Rih|47.91|33.38|63|kryvyirih
João Pessoa|-7.12|-34.86|12|joaopessoa
Ansan-si|37.32|126.82|11|ansansi
Benghazi|32.11|20.07|126
Frankfurt am Main|50.12|8.68|52|frankfurtammain
Krasnodar|45.04|38.98|9
Guilin|25.28|110.29|145|guilin 桂林
Palermo|38.13|13.34|74
Colombo|6.94|79.85|171
Lilongwe|-13.97|33.79|172
Oran|35.7|-0.64|83
Diyarbakır|37.91|40.22|1|diyarbakir
Taguig|14.52|121.08|65
Ulyanovsk|54.33|48.39|9
Kotli|33.52|73.9|6
Okayama|34.65|133.93|16
Zhanjiang|21.28|110.34|8
Al Aḩmadī|29.08|48.08|173|alahmadi
Yogyakarta|-7.8|110.36|15
North York|43.77|-79.42|70|northyork
Chisinau|47.01|28.86|174
Wrocław|51.1|17.03|95|wroclaw
Cheongju-si|36.64|127.49|11|cheongjusi
Anyang-si|37.39|126.93|11|anyangsi
Tébessa|35.4|8.12|83|tebessa
Zhenjiang|32.21|119.46|27
Portland|45.52|-122.68|175
Winnipeg|49.88|-97.15|176
Dandong|40.13|124.39|31
Oklahoma City|35.47|-97.52|177|oklahomacity
Izhevsk|56.85|53.2|9
Jaboatão dos Guararapes|-8.11|-35.01|12|jaboataodosguararapes
Shaoguan|24.8|113.58|8
Yancheng|33.36|120.16|27
Cancún|21.17|-86.85|4|cancun
Contagem|-19.93|-44.05|12
Santiago de Querétaro|20.59|-100.39|4|santiagodequeretaro
Bhilai|21.21|81.43|3
Panshan|41.19|122.05|31
Djibouti|11.59|43.15|178
Las Vegas|36.17|-115.14|179|lasvegas
Baltimore|39.29|-76.61|180
Kermanshah|34.31|47.06|28
Coyoacán|19.35|-99.16|4|coyoacan
Ribeirão Preto|-21.18|-47.81|12|ribeiraopreto
Al Ḩudaydah|14.8|42.95|88|alhudaydah
Pasig City|14.59|121.06|65|pasigcity
Bristol|51.46|-2.6|23
Jamshedpur|22.8|86.19|3
Haikou|20.05|110.34|81
Ta‘izz|13.58|44.02|88|taizz
São José dos Campos|-23.18|-45.89|12|saojosedoscampos
Santa María Chimalhuacán|19.42|-98.95|4|santamariachimalhuacan
Taizhou|32.49|119.91|27
Xingtai|37.06|114.49|53
Borivli|19.23|72.86|3
Torreón|25.54|-103.42|4|torreon
Yaroslavl|57.63|39.87|9
Benoni|-26.19|28.32|50
Hamamatsu|34.7|137.73|16
Cochin|9.94|76.26|3
Jinzhou|41.11|121.14|31
Amrāvati|20.93|77.75|3|amravati
Abu Dhabi|24.45|54.4|62|abudhabi
Haiphong|20.86|106.68|49
Washington, D.C.|38.9|-77.04|181|washingtondc
Islamabad|33.72|73.04|6
Kirkuk|35.47|44.39|26
Sāngli|16.85|74.56|3|sangli
Milwaukee|43.04|-87.91|182
Vancouver|49.25|-123.12|183
Scarborough|43.77|-79.26|70
Shuangyashan|46.64|131.15|33
Situbondo|-7.71|114.01|15
Barnaul|53.36|83.76|9
Rotterdam|51.92|4.48|155
Morelia|19.7|-101.18|4
Luancheng|37.88|114.65|53
Rasht|37.28|49.59|28
Abeokuta|7.16|3.35|14
Essen|51.46|7.01|52
Kayseri|38.73|35.49|1
Glasgow|55.87|-4.26|184
Gold Coast|-28|153.43|77|goldcoast
Yingkou|40.66|122.23|31
Abuja|9.06|7.5|14
Las Piñas|14.45|120.98|65|laspinas
Zhangzhou|24.51|117.66|47
Stuttgart|48.78|9.18|52
Reynosa|26.08|-98.29|4
Dortmund|51.51|7.47|52
Vladivostok|43.11|131.87|9
Irkutsk|52.3|104.3|9
Blantyre|-15.78|35.01|172
Üsküdar|41.02|29.01|1|uskudar
Genoa|44.4|8.94|74
Cuttack|20.46|85.88|3
Oslo|59.91|10.75|185
Hachiōji|35.66|139.32|16|hachioji
Khabarovsk|48.48|135.08|9
Libreville|0.39|9.45|186
Kerman|30.28|57.08|28
Chiclayo|-6.77|-79.84|20
Orūmīyeh|37.55|45.08|28|orumiyeh
Bahçelievler|41|28.86|1|bahcelievler
Bengbu|32.94|117.36|54
Bīkaner|28.02|73.31|3|bikaner
Tlaquepaque|20.64|-103.29|4
Tlalpan|19.3|-99.16|4
Umraniye|41.02|29.12|1
Düsseldorf|51.22|6.78|52|dusseldorf
Banjarmasin|-3.32|114.59|15
Gothenburg|57.71|11.97|103|gothenburg goteborg
Shihezi|44.3|86.04|60
Bucaramanga|7.13|-73.12|22
Kuching|1.55|110.33|105
Poznań|52.41|16.93|95|poznan
Málaga|36.72|-4.42|55|malaga
Bouaké|7.69|-5.03|45|bouake
Nyala|12.05|24.88|84
Asmara|15.34|38.93|187
Sokoto|13.06|5.24|14
Uberlândia|-18.92|-48.28|12|uberlandia
Onitsha|6.15|6.79|14
Albuquerque|35.08|-106.65|188
Hamhŭng|39.92|127.54|56|hamhung
Sorocaba|-23.5|-47.46|12
Helsinki|60.17|24.94|189
Warangal|18|79.58|3
Santiago de Cuba|20.02|-75.83|78|santiagodecuba
Siping|43.16|124.38|42
Kagoshima|31.57|130.55|16
Surakarta|-7.56|110.83|15
Huai'an|33.59|119.02|27|huaian
Bhavnagar|21.76|72.15|3
Mar del Plata|-38|-57.56|2|mardelplata
Bahawalpur|29.4|71.68|6
Zahedan|29.5|60.86|28
Aden|12.78|45.04|88
Nanded|19.16|77.31|3
Orenburg|51.77|55.1|9
Changwon|35.23|128.68|11|changwon 창원
Pristina|42.67|21.17|190
Jiamusi|46.8|130.32|33
Antipolo|14.63|121.12|65
Neijiang|29.58|105.06|25
Bremen|53.08|8.81|52
Meknès|33.89|-5.55|57|meknes
Banqiao|25.01|121.47|18
Sargodha|32.09|72.67|6
Bangui|4.36|18.55|191
Vilnius|54.69|25.28|192
Yangzhou|32.4|119.44|27
Novokuznetsk|53.76|87.11|9
Kisangani|0.52|25.19|19
Port Said|31.27|32.3|21|portsaid
Mersin|36.81|34.64|1
Tuxtla|16.76|-93.11|4
Raurkela|22.22|84.86|3
Warri|5.52|5.75|14
Guli|28.88|120.03|32
Ebute Ikorodu|6.6|3.49|14|ebuteikorodu
Tanggu|39.02|117.65|7
Jiangmen|22.58|113.08|8
Cuauhtémoc|19.45|-99.15|193|cuauhtemoc
Tucson|32.22|-110.93|101
Nashville|36.17|-86.78|170
Ta’if|21.27|40.42|41|taif
Beira|-19.84|34.84|121
Guntur|16.3|80.46|3
Touba|14.85|-15.88|72
Québec|46.81|-71.21|98|quebec
Hamadān|34.8|48.51|28|hamadan
Cangzhou|38.32|116.87|53
San Salvador|13.69|-89.19|194|sansalvador
Dehra Dūn|30.32|78.03|3|dehradun
Cuiabá|-15.6|-56.1|12|cuiaba
Petaling Jaya|3.11|101.61|105|petalingjaya
Macau|22.2|113.55|195|macau macao 澳门 澳門
Bhayandar|19.3|72.85|3
Esenler|41.04|28.88|1
Ryazan’|54.63|39.69|9|ryazan
Fresno|36.75|-119.77|43
Hamilton|43.25|-79.85|70
Tyumen|57.15|65.53|9
Durgapur|23.52|87.31|3
Victoria de Durango|24.02|-104.66|4|victoriadedurango
Ajmer|26.45|74.64|3
Lisbon|38.72|-9.13|196|lisbon lisboa
Changde|29.03|111.7|58
Jiaozuo|35.24|113.23|39
Ulhasnagar|19.22|73.15|3
Kolhāpur|16.7|74.23|3|kolhapur
Lipetsk|52.6|39.57|9
Siliguri|26.71|88.43|3
Hannover|52.37|9.73|52
Eskişehir|39.78|30.52|1|eskisehir
Āzādshahr|34.79|48.57|28|azadshahr
Salta|-24.79|-65.41|2
Penza|53.2|45|9
Tembisa|-26|28.23|50
Bilimora|20.77|72.96|3
Mykolayiv|46.97|32|63
Aparecida de Goiânia|-16.82|-49.24|12|aparecidadegoiania
Puente Alto|-33.61|-70.58|36|puentealto
Makati City|14.55|121.03|65|makaticity
Tonghua|41.72|125.93|42
Naberezhnyye Chelny|55.73|52.41|9|naberezhnyyechelny
Leicester|52.64|-1.13|23
Wuhu|31.34|118.37|54
Niigata|37.89|139.01|16
Leipzig|51.34|12.37|52
Duisburg|51.43|6.77|52
Āsansol|23.68|86.98|3|asansol
Arāk|34.09|49.7|28|arak
Astrakhan|46.35|48.04|9
Zhuhai|22.28|113.57|8
Pohang|36.03|129.36|11|pohang 포항
Nürnberg|49.45|11.08|52|nurnberg nuremberg
Shashi|30.31|112.24|13
Makhachkala|42.98|47.5|9
Cimahi|-6.87|107.54|15
Wuwei|37.93|102.63|48
Jamnagar|22.47|70.07|3
Sacramento|38.58|-121.49|43
Aracaju|-10.91|-37.07|12
Ajman City|25.4|55.48|62|ajmancity
Jianshui|24.28|101.22|44
Port Sudan|19.62|37.22|84|portsudan
Santa Fe|-31.65|-60.71|2|santafe
San Pedro Sula|15.5|-88.03|140|sanpedrosula
Toluca|19.29|-99.65|4
Ciudad López Mateos|19.56|-99.26|4|ciudadlopezmateos
Suez|29.97|32.53|21
Dresden|51.05|13.74|52
Tomsk|56.5|84.97|9
Masina|-4.38|15.39|19
Sahāranpur|29.97|77.55|3|saharanpur
Cuautitlán Izcalli|19.64|-99.22|4|cuautitlanizcalli
Gulbarga|17.34|76.84|3
Bhātpāra|22.87|88.4|3|bhatpara
Najaf|32.03|44.35|26
Feira de Santana|-12.27|-38.97|12|feiradesantana
Shah Alam|3.09|101.53|105|shahalam
Mariupol|47.1|37.54|63
Himeji|34.82|134.7|16
Homyel'|52.43|30.98|93|homyel
Qionghai|19.24|110.46|81
Okene|7.55|6.24|14
Uijeongbu-si|37.74|127.05|11|uijeongbusi
East London|-33.02|27.91|50|eastlondon
Yazd|31.9|54.37|28
Hargeysa|9.56|44.06|71
Sialkot|32.49|74.53|6
Kemerovo|55.33|86.08|9
Yichang|30.71|111.28|13
Hwaseong-si|37.21|126.82|11|hwaseongsi
Kansas City|39.1|-94.58|197|kansascity
Yinchuan|38.47|106.27|198
Skopje|42|21.43|199
Vereeniging|-26.67|27.93|50
The Hague|52.08|4.3|155|thehague denhaag
Long Beach|33.77|-118.19|43|longbeach
Mixco|14.63|-90.61|134
Lyon|45.75|4.85|79
Londrina|-23.31|-51.16|12
Mesa|33.42|-111.82|101
Matsudo|35.78|139.9|16
Juiz de Fora|-21.76|-43.35|12|juizdefora
Nishinomiya-hama|34.72|135.33|16|nishinomiyahama
Tula|54.2|37.62|9
Staten Island|40.56|-74.14|17|statenisland
Kawaguchi|35.81|139.71|16
Ciudad Apodaca|25.78|-100.19|4|ciudadapodaca
Zunyi|27.69|106.91|122
Jiaxing|30.75|120.75|32
Belford Roxo|-22.76|-43.4|12|belfordroxo
Jammu|32.74|74.87|3
Liaoyuan|42.9|125.14|42
Edinburgh|55.95|-3.2|184
Atlanta|33.75|-84.39|200
Kananga|-5.9|22.42|19
Bloemfontein|-29.12|26.21|50
Xiangyang|32.04|112.14|13
Gdańsk|54.35|18.65|95|gdansk
Calabar|4.96|8.33|14
Dadukou|26.55|101.71|25
Joinville|-26.3|-48.85|12
Ḩamāh|35.13|36.76|97|hamah
Kurnool|15.83|78.04|3
Antwerp|51.22|4.4|133|antwerp antwerpen
Kanazawa|36.6|136.62|16
Karabağlar|38.37|27.14|1|karabaglar
Zamboanga|6.91|122.07|65
Kirov|58.6|49.66|9
Ujjain|23.18|75.78|3
Kota Kinabalu|5.97|116.07|105|kotakinabalu
Colorado Springs|38.83|-104.82|162|coloradosprings
Niterói|-22.88|-43.1|12|niteroi
Hengshui|37.73|115.7|53
Tabuk|28.4|36.57|41
Pontianak|-0.03|109.33|15
Leeds|53.8|-1.55|23
Namp’o|38.74|125.41|56|nampo
Bacolod City|10.67|122.95|65|bacolodcity
São João de Meriti|-22.8|-43.37|12|saojoaodemeriti
Mansilingan|10.63|122.98|65
Virginia Beach|36.85|-75.98|201|virginiabeach
Rāmgundam|18.8|79.45|3|ramgundam
Luhansk|48.57|39.32|63
Manado|1.48|124.85|15
Karagandy|49.8|73.1|80
Raleigh|35.77|-78.64|144
Jining|35.41|116.58|34
Constantine|36.37|6.61|83
Wenshan City|23.36|104.25|44|wenshancity
Juba|4.85|31.58|202
Muratpaşa|36.89|30.76|1|muratpasa
Utsunomiya|36.57|139.88|16
Heroica Matamoros|25.88|-97.5|4|heroicamatamoros
Şanlıurfa|37.17|38.79|1|sanliurfa
Chengde|40.95|117.96|53
Ōita|33.23|131.6|16|oita
Cardiff|51.48|-3.18|203
San Juan|-31.54|-68.54|2|sanjuan
Cheboksary|56.13|47.25|9
Boksburg|-26.21|28.26|50
Cagayan de Oro|8.48|124.65|65|cagayandeoro
Omaha|41.26|-95.94|204
Matsuyama|33.84|132.77|16
San Nicolás de los Garza|25.74|-100.3|4|sannicolasdelosgarza
Amagasaki|34.72|135.42|16
Shyamnagar|22.83|88.37|3
Dasmariñas|14.33|120.94|65|dasmarinas
Malatya|38.35|38.32|1
Miami|25.77|-80.19|139
Nangi|22.51|88.22|3
Pereira|4.81|-75.7|22
Kozhikode|11.25|75.78|3
Mawlamyine|16.49|97.63|38
Iquitos|-3.75|-73.25|20
Kurashiki|34.58|133.77|16
Sunch’ŏn|39.43|125.93|56|sunchon
Sultangazi|41.11|28.87|1
Garoua|9.3|13.4|110
Murcia|37.99|-1.13|55
Mwanza|-2.52|32.9|69
Uyo|5.05|7.93|14
Bei’an|48.27|126.6|33|beian
Kousséri|12.08|15.03|110|kousseri
Mālegaon|20.55|74.53|3|malegaon
Davangere|14.47|75.93|3
Kaliningrad|54.71|20.51|9
Karbala|32.62|44.02|26
Masan|35.13|126.83|11
Ananindeua|-1.37|-48.37|12
Balikpapan|-1.27|116.83|15
Brampton|43.68|-79.77|70
Toulouse|43.6|1.44|79
Tel Aviv|32.08|34.78|147|telaviv
Namangan|41|71.67|82
Katsina|12.99|7.6|14
Welkom|-27.98|26.74|50
Santa Marta|11.24|-74.2|22|santamarta
Al Maḩallah al Kubrá|30.97|31.17|21|almahallahalkubra
Jalgaon|21|75.57|3
Yokosuka|35.28|139.67|16
Akola|20.71|77|3
Belgaum|15.85|74.5|3
Veracruz|19.18|-96.14|4
Luqiao|28.58|121.37|32
Bryansk|53.25|34.37|9
Maltepe|40.94|29.16|1
Al Kharj|24.16|47.33|41|alkharj
Barcelona|10.14|-64.69|61
Chaozhou|23.65|116.62|8
Xalapa de Enríquez|19.53|-96.92|4|xalapadeenriquez
Ado-Ekiti|7.62|5.22|14|adoekiti
Bratislava|48.15|17.11|205
Gaya|24.8|85|3
Udaipur|24.59|73.71|3
Likasi|-10.98|26.74|19
Luxor|25.7|32.64|21
Ibagué|4.44|-75.23|22|ibague
Shaoxing|30|120.58|32
Ivanovo|57|40.97|9
Erzurum|39.91|41.28|1
Akure|7.25|5.19|14
Asyūţ|27.18|31.18|21|asyut
Jambi City|-1.6|103.62|15|jambicity
Al Manşūrah|31.04|31.38|21|almansurah
Oakland|37.8|-122.27|43
Korba|22.35|82.7|3
Bokāro|23.79|85.96|3|bokaro
San Juan|18.47|-66.11|206|sanjuan
Kolwezi|-10.71|25.47|19
Auckland|-36.85|174.76|207
Sukkur|27.7|68.86|6
Mangalore|12.92|74.86|3
Luohe|33.56|114.04|39
Pasay|14.54|121|65
Sevastopol|44.61|33.52|63
Azcapotzalco|19.49|-99.19|4
Shymkent|42.3|69.6|80
Yangquan|37.86|113.56|51
Magnitogorsk|53.42|59.05|9
Jhānsi|25.46|78.58|3|jhansi
Florianópolis|-27.6|-48.55|12|florianopolis
Santos|-23.96|-46.33|12
Maturín|9.75|-63.18|61|maturin
Minneapolis|44.98|-93.26|208
Thoothukudi|8.77|78.13|3
Ardabīl|38.25|48.29|28|ardabil
Nagasaki|32.75|129.88|16
Chaoyang|41.57|120.46|31
Gaza|31.5|34.47|209
Kursk|51.74|36.19|9
Tonalá|20.62|-103.23|4|tonala
Jeju City|33.51|126.52|11|jejucity 제주
Panamá|8.99|-79.52|210|panama
Xochimilco|19.25|-99.1|4
Szczecin|53.43|14.55|95
Biên Hòa|10.94|106.82|49|bienhoa
Villa Nueva|14.53|-90.59|134|villanueva
Ribeirão das Neves|-19.77|-44.09|12|ribeiraodasneves
Hirakata|34.81|135.65|16
Oujda-Angad|34.68|-1.91|57|oujdaangad
Tanda|30.79|31|21
Newcastle|-27.76|29.93|50
Nellore|14.45|79.99|3
Hsinchu|24.8|120.97|18|hsinchu 新竹
Jixi|45.3|130.96|33
Zanzibar|-6.16|39.2|69
Tulsa|36.15|-95.99|177
Taoyuan City|24.99|121.3|18|taoyuancity
Kassala|15.45|36.4|84
Lekki|6.41|4.09|14
Palma|39.57|2.65|55
Kitwe|-12.8|28.21|117
Nasiriyah|31.06|46.26|26
Tver|56.86|35.9|9
Machida|35.54|139.45|16
Yangjiang|21.86|111.96|8
Khmelnytskyi|49.42|27|63
Gifu-shi|35.42|136.76|16|gifushi
Tiruppur|11.12|77.35|3
Keelung|25.13|121.74|18
Al Hoceïma|35.25|-3.94|57|alhoceima
Manchester|53.48|-2.24|23
Surrey|49.11|-122.83|183
Vila Velha|-20.33|-40.29|12|vilavelha
Weifang|36.71|119.1|34
Fujisawa|35.35|139.48|16
Ndola|-12.96|28.64|117
Kollam|8.88|76.58|3
Serra|-20.13|-40.31|12
Samsun|41.28|36.34|1
Tallinn|59.44|24.75|211
Bamenda|5.96|10.15|110
El Obeid|13.18|30.22|84|elobeid
Bello|6.34|-75.56|22
Xinpu|34.6|119.16|27
Sandakan|5.84|118.12|105
Buraydah|26.33|43.97|41
Kandahār|31.61|65.71|59|kandahar
Diadema|-23.69|-46.62|12
Wichita|37.69|-97.34|212
New Orleans|29.95|-90.08|213|neworleans
Comilla|23.46|91.19|10
Samut Prakan|13.6|100.6|35|samutprakan
Nampula|-15.12|39.27|121
Arlington|32.74|-97.11|75
Cleveland|41.5|-81.7|141
Bissau|11.86|-15.6|214
Iloilo|10.7|122.56|65
Khamis Mushait|18.3|42.73|41|khamismushait
Campos dos Goytacazes|-21.75|-41.33|12|camposdosgoytacazes
Resistencia|-27.46|-58.98|2
Mişrātah|32.38|15.09|126|misratah
Mauá|-23.67|-46.46|12|maua
Abomey-Calavi|6.45|2.36|149|abomeycalavi
Bochum|51.48|7.22|52
Toyonaka|34.78|135.47|16
Iztacalco|19.4|-99.1|4
Betim|-19.97|-44.2|12
Fukuyama|34.48|133.37|16
N’dalatando|-9.3|14.91|64|ndalatando
Delmas 73|18.54|-72.3|118|delmas73
Pasto|1.21|-77.28|22
Batman|37.89|41.13|1
Wellington|-41.29|174.78|207
Las Palmas de Gran Canaria|28.1|-15.41|55|laspalmasdegrancanaria
Mazatlán|23.23|-106.41|4|mazatlan
Caxias do Sul|-29.17|-51.18|12|caxiasdosul
Nizhny Tagil|57.92|59.97|9|nizhnytagil
Irapuato|20.68|-101.36|4
Dezhou|37.45|116.31|34
Krugersdorp|-26.09|27.78|50
Pānihāti|22.69|88.37|3|panihati
Shibganj|25|89.32|10
Toyohashi|34.77|137.38|16
Zhoukou|33.63|114.63|39
Laval|45.57|-73.69|98
Huancayo|-12.07|-75.2|20
Makiyivka|48.05|37.93|63
Putian|25.44|119.01|47
Kahramanmaraş|37.58|36.93|1|kahramanmaras
Minato|34.22|135.15|16
Tirana|41.33|19.82|215
São José do Rio Preto|-20.82|-49.38|12|saojosedoriopreto
Kaunas|54.9|23.91|192
Nuevo Laredo|27.48|-99.52|4|nuevolaredo
Bakersfield|35.37|-119.02|43
Zhangjiakou Shi Xuanhua Qu|40.61|115.04|53|zhangjiakoushixuanhuaqu
Seremban|2.73|101.94|105
Miguel Hidalgo|19.43|-99.2|4|miguelhidalgo
Stoke-on-Trent|53|-2.19|23|stokeontrent
Pingxiang|27.62|113.85|73
Van|38.49|43.38|1
Honolulu|21.31|-157.86|216
Abadan|30.34|48.3|28
Fenghuang|27.94|109.6|58
Puerto La Cruz|10.21|-64.63|61|puertolacruz
Brno|49.2|16.61|123
Mahilyow|53.92|30.34|93
Natore|24.41|88.99|10
Tampa|27.95|-82.46|139
Canberra|-35.28|149.13|217
Nara-shi|34.69|135.8|16|narashi
Ahmadnagar|19.09|74.74|3
Dhūlia|20.9|74.78|3|dhulia
Olinda|-8.01|-34.86|12
Kenitra|34.26|-6.58|57
Bydgoszcz|53.12|18.01|95
Kuantan|3.81|103.33|105
Bologna|44.49|11.34|74
Cheonan|36.81|127.15|11
Petare|10.48|-66.81|61
Larkana|27.56|68.21|6
Al Qadarif|14.03|35.38|84|alqadarif
Christchurch|-43.53|172.63|207
Stavropol’|45.04|41.97|9|stavropol
Toyota|35.08|137.15|16
Manukau City|-36.99|174.88|207|manukaucity
Zhaoqing|23.05|112.46|8
Ataşehir|40.98|29.12|1|atasehir
Bhāgalpur|25.24|86.97|3|bhagalpur
Shekhupura|31.71|73.99|6
Carapicuíba|-23.52|-46.84|12|carapicuiba
Wuppertal|51.26|7.15|52
Tamale|9.4|-0.84|85
Ulan-Ude|51.83|107.61|9|ulanude
Nagano|36.65|138.18|16
Bobo-Dioulasso|11.18|-4.3|129|bobodioulasso
Lublin|51.25|22.57|95
Huocheng|44.05|80.87|60
Aurora|39.73|-104.83|162
Coventry|52.41|-1.51|23
Halifax|44.65|-63.57|218
Anqing|30.51|117.05|54
Taraz|42.9|71.37|80
San Jose del Monte|14.81|121.05|65|sanjosedelmonte
Manizales|5.07|-75.52|22
Kwangmyŏng|37.48|126.87|11|kwangmyong
Zanjān|36.68|48.5|28|zanjan
Iwaki|37.05|140.88|16
Bacoor|14.46|120.94|65
Asahikawa|43.77|142.36|16
Xico|19.27|-98.95|4
Kimhae|35.23|128.88|11
Arkhangel’sk|64.54|40.54|9|arkhangelsk
Ambon|-3.7|128.18|15
Samarinda|-0.49|117.15|15
Benito Juarez|19.4|-99.16|4|benitojuarez
Bilbao|43.26|-2.93|55
Santiago del Estero|-27.8|-64.26|2|santiagodelestero
Takatsuki|34.85|135.62|16
Thessaloníki|40.64|22.93|168|thessaloniki
Villahermosa|17.99|-92.93|4
Barinas|8.62|-70.21|61
Neiva|2.93|-75.28|22
Ciudad General Escobedo|25.8|-100.32|4|ciudadgeneralescobedo
Okazaki|34.95|137.17|16
Bandar Abbas|27.19|56.28|28|bandarabbas
Vinnytsia|49.23|28.48|63
Ras Al Khaimah City|25.79|55.94|62|rasalkhaimahcity
Anshun|26.25|105.93|122
Suita|34.76|135.52|16
Wakayama|34.23|135.17|16
Anaheim|33.84|-117.91|43
Hualien City|23.98|121.6|18|hualiencity
Lapu-Lapu City|10.31|123.95|65|lapulapucity
Punāsa|22.24|76.39|3|punasa
Muzaffarnagar|29.47|77.7|3
Florence|43.78|11.25|74|florence firenze
Sanandaj|35.31|47|28
Latur|18.4|76.57|3
Campina Grande|-7.23|-35.88|12|campinagrande
Etobicoke|43.65|-79.57|70
Camagüey|21.38|-77.92|78|camaguey
London|42.98|-81.23|70
Chifeng|42.27|118.96|87
Hŭngnam|39.83|127.62|56|hungnam
Astana|51.18|71.45|80|astana nursultan
Belgorod|50.61|36.58|9
Kosti|13.16|32.66|84
Taihecun|45.76|130.85|33
Doha|25.29|51.53|219
Turmero|10.23|-67.47|61
Kurgan|55.45|65.33|9
Rangpur|25.75|89.25|10
Bhimbar|32.97|74.08|6
Vitebsk|55.19|30.2|93
Iligan|8.23|124.24|65
Soledad|10.92|-74.76|22
Shiqi|22.52|113.39|8
Piracicaba|-22.73|-47.65|12
Zürich|47.37|8.55|220|zurich
Kūkatpalli|17.48|78.41|3|kukatpalli
Jhang Sadr|31.27|72.32|6|jhangsadr
Arusha|-3.37|36.68|69
Ambattūr|13.1|80.16|3|ambattur
Kōriyama|37.4|140.38|16|koriyama
Plovdiv|42.15|24.75|125
Celaya|20.52|-100.82|4
Chitungwiza|-18.01|31.08|102
Kashiwa|35.86|139.98|16
Latakia|35.53|35.79|97
Aksu|41.18|80.28|60
Serekunda|13.44|-16.68|221
Tokorozawa|35.8|139.47|16
Corrientes|-27.47|-58.83|2
Kaluga|54.53|36.28|9
Macapá|0.04|-51.07|12|macapa
Cuernavaca|18.93|-99.23|4
Nice|43.7|7.27|79
Kaesŏng|37.97|126.55|56|kaesong
Ciudad Bolívar|8.13|-63.54|61|ciudadbolivar
Kawagoe|35.91|139.49|16
Tungi|23.89|90.4|10
Randburg|-26.09|28|50
Bellary|15.14|76.92|3
Itaquaquecetuba|-23.49|-46.35|12
Simferopol|44.96|34.11|63
Kochi|33.55|133.53|16
Sunderland|54.9|-1.38|23
Santa Ana|33.75|-117.87|43|santaana
Bauru|-22.31|-49.06|12
San José|9.93|-84.08|222|sanjose
Alicante|38.35|-0.48|55
Takamatsu|34.33|134.05|16
Tieling|42.29|123.84|31
Qazvin|36.27|50|28
Muzaffarpur|26.12|85.39|3
Kāmārhāti|22.67|88.37|3|kamarhati
Tepic|21.51|-104.9|4
Wad Medani|14.4|33.52|84|wadmedani
Jincheng|35.5|112.83|51
Montes Claros|-16.73|-43.86|12|montesclaros
Bielefeld|52.03|8.53|52
Bujumbura|-3.38|29.36|223
Mandaue City|10.32|123.92|65|mandauecity
Khorramshahr|30.44|48.18|28
Mathura|27.5|77.67|3
Khorramabad|33.49|48.36|28
Soyapango|13.71|-89.14|194
Patiāla|30.34|76.39|3|patiala
Wŏnsan|39.15|127.44|56|wonsan
Pavlodar|52.28|76.97|80
Córdoba|37.89|-4.77|55|cordoba
Chānda|19.95|79.3|3|chanda
Canoas|-29.92|-51.18|12
Sochi|43.6|39.73|9
Chongjin|41.8|129.78|56
Yanji|42.91|129.51|42
Bhīlwāra|25.35|74.64|3|bhilwara
Tétouan|35.58|-5.37|57|tetouan
Mogi das Cruzes|-23.52|-46.19|12|mogidascruzes
Toyama|36.7|137.22|16
Piura|-5.19|-80.63|20
Birkenhead|53.39|-3.01|23
Thrissur|10.52|76.22|3
Brahmapur|19.31|84.79|3
São Vicente|-23.96|-46.39|12|saovicente
Orël|52.97|36.08|9|orel
Corpus Christi|27.8|-97.4|75|corpuschristi
Suizhou|31.71|113.36|13
Posadas|-27.37|-55.9|2
Al ‘Amārah|31.84|47.14|26|alamarah
Volzhskiy|48.79|44.78|9
Riverside|33.95|-117.4|43
Ixtapaluca|19.32|-98.88|4
Villavicencio|4.14|-73.63|22
Jundiaí|-23.19|-46.88|12|jundiai
San Miguelito|9.05|-79.47|210|sanmiguelito
Smolensk|54.78|32.04|9
Ciudad del Este|-25.51|-54.61|104|ciudaddeleste
Pelotas|-31.77|-52.34|12
Kherson|46.66|32.62|63
Shāhjānpur|27.88|79.91|3|shahjanpur
Akita|39.72|140.12|16
Thiès|14.79|-16.93|72|thies
Maroua|10.59|14.32|110
Morón|-34.65|-58.62|2|moron
Anápolis|-16.33|-48.95|12|anapolis
Shimoga|13.93|75.57|3
Samarkand|39.65|66.96|82
Murmansk|68.98|33.09|9
Islington|51.54|-0.1|23
Holguín|20.89|-76.26|78|holguin
Ust-Kamenogorsk|49.97|82.61|80|ustkamenogorsk
Ad Dīwānīyah|31.99|44.93|26|addiwaniyah
Shangrao|28.45|117.94|73
Mataram|-8.58|116.12|15
Andijon|40.78|72.34|82
Reading|51.46|-0.97|23
Iaşi|47.17|27.6|91|iasi
Valladolid|41.66|-4.72|55
Poltava|49.59|34.54|63
New Delhi|28.64|77.22|3|newdelhi
Koshigaya|35.89|139.79|16
Vladikavkaz|43.04|44.67|9
Hrodna|53.69|23.83|93
Katowice|50.26|19.03|95
Rohtak|28.89|76.59|3
Baicheng|45.61|122.82|42
Chimbote|-9.09|-78.58|20
Cluj-Napoca|46.77|23.6|91|clujnapoca
Calamba|14.21|121.17|65
Bauchi|10.31|9.84|14
Cherepovets|59.13|37.9|9
St. Louis|38.63|-90.2|197|saintlouis stlouis
Armenia|4.53|-75.68|22
Al Kūt|32.51|45.82|26|alkut
Timişoara|45.75|21.23|91|timisoara
Vologda|59.22|39.88|9
Şişli|41.06|28.99|1|sisli
Lexington-Fayette|38.05|-84.46|224|lexingtonfayette
Kingston upon Hull|53.74|-0.34|23|kingstonuponhull
Soacha|4.58|-74.22|22
Temara|33.93|-6.91|57
Preston|53.76|-2.7|23
Ganja|40.68|46.36|127
Lianshan|40.76|120.85|31
Denizli|37.77|29.09|1
Ikeja|6.6|3.34|14
Bonn|50.73|7.1|52
Ostrava|49.83|18.28|123
Varna|43.22|27.92|125
Vitória|-20.32|-40.34|12|vitoria
Wusong|30.95|117.78|54
Iligan City|8.25|124.4|65|iligancity
Cusco|-13.52|-71.97|20
Maringá|-23.43|-51.94|12|maringa
Miyazaki|31.92|131.42|16
Percut|3.63|98.86|15
Pucallpa|-8.38|-74.55|20
Jingdezhen|29.29|117.21|73
Guarujá|-23.99|-46.26|12|guaruja
Sariwŏn|38.51|125.76|56|sariwon
Vladimir|56.14|40.4|9
Antofagasta|-23.65|-70.4|36
Botshabelo|-29.27|26.73|50
Bengkulu|-3.8|102.27|15
Butuan|8.95|125.54|65
Tampico|22.29|-97.88|4
Oshawa|43.9|-78.85|70
Cabuyao|14.27|121.13|65
Chita|52.03|113.5|9
Newcastle|-32.93|151.78|37
Valledupar|10.46|-73.25|22
Biskra|34.85|5.73|83
Mannheim|49.49|8.47|52
Chernihiv|51.51|31.28|63
Irbid|32.56|35.85|114
Tumkūr|13.34|77.1|3|tumkur
Chinju|35.19|128.08|11
Newport|51.59|-3|203
Tawau|4.24|117.89|105
Shengli|37.46|118.49|34
Fīrozābād|27.15|78.4|3|firozabad
Al Fayyūm|29.31|30.84|21|alfayyum
Porto Velho|-8.76|-63.9|12|portovelho
San Salvador de Jujuy|-24.19|-65.3|2|sansalvadordejujuy
Brakpan|-26.24|28.37|50
Stockton|37.96|-121.29|43
Mandaluyong City|14.58|121.04|65|mandaluyongcity
Nizāmābād|18.67|78.1|3|nizamabad
Kulti|23.73|86.84|3
Ciudad Victoria|23.74|-99.15|4|ciudadvictoria
Tláhuac|19.29|-99.01|4|tlahuac
Franca|-20.54|-47.4|12
Rājahmundry|17.01|81.78|3|rajahmundry
Pittsburgh|40.44|-80|100
Craiova|44.32|23.8|91
Constanţa|44.18|28.63|91|constanta
Saransk|54.18|45.17|9
Mazār-e Sharīf|36.71|67.11|59|mazaresharif
Barddhamān|23.26|87.86|3|barddhaman
Malmö|55.61|13|103|malmo
Gujrat|32.57|74.08|6
Naha|26.22|127.68|16|naha 那覇
Brest|52.1|23.69|93
Mardan|34.2|72.05|6
Surgut|61.25|73.42|9
Swansea|51.62|-3.94|203
Xinyuan|43.43|83.25|60
Yangshuo|24.78|110.49|145
Kyzylorda|44.85|65.51|80
George Town|5.41|100.34|105|georgetown
Biñan|14.34|121.08|65|binan
Winejok|9.01|27.57|202
Mérida|8.59|-71.16|61|merida
Angeles City|15.15|120.58|65|angelescity
Bradford|53.79|-1.75|23
Santol|15.16|120.57|65
Anchorage|61.22|-149.9|225
Ciudad Obregón|27.49|-109.94|4|ciudadobregon
Kasugai|35.25|136.97|16
Jember|-8.17|113.7|15
Aomori|40.82|140.73|16
Ōtsu|35|135.87|16|otsu
Bārāsat|22.72|88.48|3|barasat
Elazığ|38.67|39.22|1|elazig
Cherkasy|49.43|32.06|63
Vigo|42.23|-8.72|55
Akashi|34.66|135.01|16
Bāli|22.65|88.34|3|bali
Cincinnati|39.13|-84.51|141
Hisar|29.15|75.72|3
Rāmpur|28.81|79.03|3|rampur
Yokkaichi|34.97|136.62|16
Yeosu|34.76|127.66|11
Southend-on-Sea|51.54|0.71|23|southendonsea
Morioka|39.7|141.15|16
Viña del Mar|-33.02|-71.55|36|vinadelmar
Sumy|50.92|34.8|63
Fukushima|37.75|140.47|16
Galaţi|45.44|28.05|91|galati
Blumenau|-26.92|-49.07|12
Greater Noida|28.5|77.54|3|greaternoida
Noida|28.58|77.33|3
Foz do Iguaçu|-25.55|-54.59|12|fozdoiguacu
Al Hufūf|25.36|49.59|41|alhufuf
Kākināda|16.96|82.24|3|kakinada
Pānīpat|29.39|76.97|3|panipat
Semey|50.43|80.27|80
Makurdi|7.73|8.52|14
Wollongong|-34.42|150.89|37
Ponta Grossa|-25.09|-50.16|12|pontagrossa
Minna|9.62|6.55|14
Białystok|53.13|23.16|95|bialystok
Mbeya|-8.9|33.45|69
Mueang Nonthaburi|13.86|100.51|35|mueangnonthaburi
Gumi|36.11|128.34|11
Tambov|52.73|41.44|9
Catania|37.49|15.07|74
Al Mubarraz|25.41|49.59|41|almubarraz
Bafoussam|5.48|10.42|110
Kasur|31.12|74.45|6
Utrecht|52.09|5.12|155
Xiuying|20|110.29|81
Paulista|-7.94|-34.87|12
Al Ḩillah|32.46|44.42|26|alhillah
Limeira|-22.56|-47.4|12
Parbhani|19.27|76.77|3
Victoria|48.44|-123.35|183
Beihai|21.48|109.1|145
Huizhou|23.11|114.42|8
Zeytinburnu|40.99|28.9|1
Tsuen Wan|22.37|114.11|29|tsuenwan
Ironville|38.46|-82.69|224
Meads|38.41|-82.71|224
Sétif|36.19|5.41|83|setif
Safi|32.3|-9.24|57
Sinŭiju|40.1|124.4|56|sinuiju
Huế|16.46|107.6|49|hue
Darbhanga|26.15|85.9|3
Adapazarı|40.78|30.4|1|adapazari
Sultanbeyli|40.96|29.27|1
Henderson|36.04|-114.98|179
Greensboro|36.07|-79.79|144
Viamão|-30.08|-51.02|12|viamao
Zagazig|30.59|31.5|21
Saint Paul|44.94|-93.09|208|saintpaul stpaul
Kuala Terengganu|5.33|103.14|105|kualaterengganu
Ismailia|30.6|32.27|21
Alto Barinas|8.59|-70.23|61|altobarinas
Dihok|36.87|42.99|26
Karlsruhe|49.01|8.4|52
Port Moresby|-9.48|147.15|226|portmoresby
Plano|33.02|-96.7|75
Ichihara|35.52|140.08|16
Iksan|35.94|126.95|11
Nha Trang|12.25|109.19|49|nhatrang
Suzano|-23.54|-46.31|12
Alwar|27.56|76.63|3
Cainta|14.58|121.12|65
Pétionville|18.51|-72.29|118|petionville
Maebashi|36.4|139.08|16
Bilāspur|22.08|82.16|3|bilaspur
Logan City|-27.64|153.11|77|logancity
Valparaíso|-33.04|-71.63|36|valparaiso
Palu|-0.91|119.87|15
Kupang|-10.17|123.61|15
Zhytomyr|50.26|28.68|63
Newark|40.74|-74.17|227
Itagüí|6.18|-75.6|22|itagui
Nicolás Romero|19.64|-99.31|4|nicolasromero
Gebze|40.8|29.43|1
Narsingdi|23.92|90.72|10
Batna|35.56|6.17|83
Chuzhou|32.32|118.3|54
Merkezefendi|37.81|29.04|1
Ichinomiya|35.3|136.8|16
Tacna|-18.01|-70.25|20
Mingora|34.78|72.36|6
Toledo|41.66|-83.56|141
Ensenada|31.87|-116.6|4
Efon-Alaaye|7.66|4.92|14|efonalaaye
Yoshkar-Ola|56.64|47.89|9|yoshkarola
Taganrog|47.24|38.9|9
Santa Teresa del Tuy|10.23|-66.66|61|santateresadeltuy
Horlivka|48.34|38.05|63
Windsor|42.3|-83.02|70
Coacalco|19.63|-99.11|4
Ilesa|7.63|4.74|14
Kostroma|57.77|40.93|9
Gijón|43.54|-5.66|55|gijon
Bari|41.12|16.87|74
Lincoln|40.8|-96.67|204
Khomeynī Shahr|32.69|51.54|28|khomeynishahr
Sfax|34.74|10.76|160
Nantes|47.22|-1.55|79
Cuenca|-2.9|-79|86
Owo|7.2|5.59|14
Bahía Blanca|-38.72|-62.27|2|bahiablanca
Sukabumi|-6.92|106.93|15
Braşov|45.65|25.61|91|brasov
Komsomolsk-on-Amur|50.55|137.01|9|komsomolskonamur
Hakodate|41.78|140.74|16
Bab Ezzouar|36.73|3.18|83|babezzouar
Mokolo|10.74|13.8|110
Caucaia|-3.74|-38.65|12
Strasbourg|48.58|7.75|79
Belfast|54.6|-5.93|228
Kashgar|39.47|75.99|60
Ramadi|33.42|43.31|26
Ichalkaranji|16.69|74.46|3
Ibaraki|34.82|135.57|16
Yao|34.62|135.6|16
Herāt|34.35|62.2|59|herat
Guantánamo|20.14|-75.21|78|guantanamo
Nal’chik|43.5|43.62|9|nalchik
Baguio|16.42|120.59|65
Petrópolis|-22.5|-43.18|12|petropolis
Ar Rayyān|25.29|51.42|219|arrayyan
Wiesbaden|50.08|8.25|52
Montería|8.75|-75.88|22|monteria
Ljubljana|46.05|14.51|229
Hafar Al-Batin|28.43|45.97|41|hafaralbatin
Kakogawachō-honmachi|34.77|134.83|16|kakogawachohonmachi
Tasikmalaya|-7.33|108.22|15
Bijapur|16.82|75.72|3
Orlando|28.54|-81.38|139
Linyi|35.06|118.34|34
Derby|52.92|-1.48|23
San Pedro|14.36|121.05|65|sanpedro
Münster|51.96|7.63|52|munster
Gelsenkirchen|51.51|7.1|52
Mokpo|34.81|126.39|11
Santa Catarina|25.67|-100.46|4|santacatarina
Russeifa|32.02|36.05|114
Windhoek|-22.56|17.08|230
Tshikapa|-6.42|20.8|19
Kafr ad Dawwār|31.13|30.13|21|kafraddawwar
Tokushima|34.07|134.57|16
Haifa|32.82|34.99|147
Sterlitamak|53.62|55.95|9
Ha'il|27.52|41.69|41|hail
Bagerhat|22.66|89.79|10
Chengzhong|30.94|113.55|13
Wuzhou|23.48|111.32|145
Chula Vista|32.64|-117.08|43|chulavista
Hulan Ergi|47.2|123.63|33|hulanergi
Aizawl|23.73|92.72|3
Aachen|50.78|6.08|52
Sumqayıt|40.59|49.67|127|sumqayit
Mantampay|8.17|124.22|65
Petrozavodsk|61.78|34.35|9
El Daein|11.46|26.13|84|eldaein
Umuahia|5.52|7.49|14
Uruapan|19.41|-102.06|4
Jersey City|40.73|-74.08|227|jerseycity
Mianyang|31.47|104.68|25
Sivas|39.75|37.02|1
Witbank|-25.87|29.23|50
Aktobe|50.28|57.21|80
Paraná|-31.73|-60.53|2|parana
Jālna|19.84|75.89|3|jalna
Lal Bahadur Nagar|17.35|78.56|3|lalbahadurnagar
Mönchengladbach|51.19|6.44|52|monchengladbach
Markham|43.87|-79.27|70
Dewas|22.97|76.06|3
Sincelejo|9.3|-75.4|22
Tongliao|43.61|122.27|87
Uberaba|-19.75|-47.93|12
Chandler|33.31|-111.84|101
Fort Wayne|41.13|-85.13|143|fortwayne ftwayne
Plymouth|50.37|-4.14|23
Karamay|45.58|84.89|60
Aral|40.54|81.27|60
Nakuru|-0.31|36.07|67
Cần Thơ|10.04|105.79|49|cantho
Augsburg|48.37|10.9|52
Hiratsuka|35.33|139.34|16
Gajuwaka|17.7|83.22|3
Jiujiang|29.7|116|73
Jining|41.03|113.11|87
Popayán|2.44|-76.61|22|popayan
Najrān|17.49|44.13|41|najran
Mukalla|14.54|49.12|88
Buffalo|42.89|-78.88|17
Luton|51.88|-0.42|23
Pekalongan|-6.89|109.68|15
Cumaná|10.45|-64.18|61|cumana
Satna|24.58|80.83|3
Rio Branco|-9.97|-67.81|12|riobranco
Durham|35.99|-78.9|144
Etāwah|26.78|79.02|3|etawah
Gómez Palacio|25.57|-103.5|4|gomezpalacio
Cascavel|-24.96|-53.46|12
St. Petersburg|27.77|-82.68|139|saintpetersburg stpetersburg
L'Hospitalet de Llobregat|41.36|2.1|55|lhospitaletdellobregat
Ondo|7.09|4.84|14
Chimoio|-19.12|33.48|121
Irvine|33.67|-117.82|43
Espoo|60.21|24.65|189
Los Mochis|25.79|-109|4|losmochis
Bratsk|56.13|101.61|9
Pachuca de Soto|20.12|-98.73|4|pachucadesoto
Tarsus|36.92|34.89|1
Laredo|27.51|-99.51|75
Sari|36.56|53.06|28
Durg|21.19|81.28|3
Rivne|50.62|26.23|63
Oaxaca|17.07|-96.72|4
Soledad de Graciano Sánchez|22.19|-100.94|4|soledaddegracianosanchez
Turpan|42.95|89.18|60
Ikot Ekpene|5.18|7.71|14|ikotekpene
Heze|35.24|115.47|34
Yamagata|38.23|140.37|16
Cirebon|-6.71|108.56|15
Novo Hamburgo|-29.68|-51.13|12|novohamburgo
Cox’s Bāzār|21.44|92.01|10|coxsbazar
Gdynia|54.52|18.53|95
Naihāti|22.89|88.42|3|naihati
Vitória da Conquista|-14.87|-40.84|12|vitoriadaconquista
Laohekou|32.39|111.67|13
Talcahuano|-36.72|-73.12|36
Richards Bay|-28.78|32.04|50|richardsbay
Wolverhampton|52.59|-2.12|23
El Fasher|13.63|25.35|84|elfasher
Woodlands|1.44|103.79|46
Thiès Nones|14.78|-16.97|72|thiesnones
Dire Dawa|9.59|41.87|66|diredawa
Floridablanca|7.06|-73.09|22
Suihua|46.64|127|33
Barueri|-23.51|-46.88|12
Borūjerd|33.9|48.75|28|borujerd
Liupanshui|26.59|104.83|122
Qarchak|35.43|51.58|28
Taubaté|-23.03|-45.56|12|taubate
Nanyang|32.99|112.53|39
San Fernando|15.03|120.68|65|sanfernando
Morogoro|-6.82|37.66|69
Governador Valadares|-18.85|-41.95|12|governadorvaladares
Tirupati|13.64|79.42|3
Banda Aceh|5.54|95.33|15|bandaaceh
Wafangdian|39.62|122.01|31
Sonīpat|28.99|77.02|3|sonipat
Santa Clara|22.41|-79.96|78|santaclara
Iwo|7.64|4.18|14
Libertad|8.94|125.5|65
Gombe|10.29|11.17|14
Āvadi|13.11|80.11|3|avadi
Praia Grande|-24.01|-46.4|12|praiagrande
Port-de-Paix|19.94|-72.83|118|portdepaix
Niš|43.32|21.9|115|nis
Singa|13.15|33.93|84
San Bernardo|-33.59|-70.7|36|sanbernardo
Várzea Grande|-15.65|-56.13|12|varzeagrande
Porto|41.15|-8.61|196
Volta Redonda|-22.52|-44.1|12|voltaredonda
Navotas|14.67|120.95|65
Kropyvnytskyi|48.51|32.26|63
Santa Maria|-29.68|-53.81|12|santamaria
Lubbock|33.58|-101.86|75
Madison|43.07|-89.4|182
Tehuacán|18.46|-97.4|4|tehuacan
Fukui-shi|36.06|136.22|16|fukuishi
Kamianske|48.51|34.6|63
Montpellier|43.61|3.88|79
Jimeta|9.28|12.46|14
Częstochowa|50.8|19.12|95|czestochowa
Tiruvottiyūr|13.16|80.3|3|tiruvottiyur
Palmira|3.54|-76.3|22
Bukhara|39.77|64.43|82
City of Westminster|51.5|-0.14|23|cityofwestminster
Gilbert|33.35|-111.79|101
Saugor|23.84|78.74|3
Udon Thani|17.42|102.79|35|udonthani
Chemnitz|50.84|12.93|52
Ica|-14.07|-75.73|20
Orsk|51.2|58.57|9
Vanderbijlpark|-26.71|27.84|50
San Cristóbal|7.77|-72.22|61|sancristobal
Mito|36.35|140.45|16
Norfolk|36.85|-76.29|201
Rizhao|35.43|119.46|34
Southampton|50.9|-1.4|23
Kyain Seikgyi Township|15.82|98.25|38|kyainseikgyitownship
A Coruña|43.37|-8.4|55|acoruna
Mau|25.94|83.56|3
Shimonoseki|33.95|130.95|16
Juliaca|-15.5|-70.13|20
Ji’an|27.12|114.98|73|jian
Gorgān|36.84|54.44|28|gorgan
Nizhnevartovsk|60.93|76.55|9
Braunschweig|52.27|10.53|52
Hebi|35.9|114.19|39
Bago|17.34|96.48|38
Bihār Sharīf|25.2|85.52|3|biharsharif
Baruta|10.43|-66.88|61
Merlo|-34.67|-58.73|2
Trabzon|41.01|39.73|1
Jessore|23.17|89.21|10
Manisa|38.61|27.43|1
Louisville|38.25|-85.76|224
Santa Luzia|-19.77|-43.85|12|santaluzia
Gunsan|35.98|126.71|11
Wŏnju|37.35|127.95|11|wonju
Musaffah|24.36|54.48|62
Angarsk|52.54|103.89|9
Hāpur|28.73|77.78|3|hapur
Bathinda|30.21|74.94|3
Deir ez-Zor|35.34|40.14|97|deirezzor
Huayin|34.57|110.07|30
Berbera|10.44|45.01|71
Ojo de Agua|19.68|-99.01|4|ojodeagua
Gatineau|45.48|-75.7|98
Yibin|28.76|104.64|25
Neuquén|-38.95|-68.06|2|neuquen
Tacloban|11.24|125|65
Novorossiysk|44.72|37.77|9
Reno|39.53|-119.81|179
Aswan|24.09|32.9|21
Winston-Salem|36.1|-80.24|144|winstonsalem
Farrukhābād|27.39|79.58|3|farrukhabad
Sancaktepe|41|29.23|1
Takasaki|36.33|139.02|16
Anantapur|14.68|77.61|3
Buenaventura|3.88|-77.03|22
Lankaran|38.75|48.85|127
Glendale|33.54|-112.19|101
Fuji|35.17|138.68|16
Khimki|55.9|37.43|9
Blackpool|53.82|-3.05|23
Xiantao|30.37|113.44|13
Hachinohe|40.5|141.5|16
Vaughan|43.84|-79.5|70
Gravataí|-29.94|-50.99|12|gravatai
Neyagawa|34.77|135.63|16
Magdalena Contreras|19.33|-99.21|4|magdalenacontreras
Nāgarpur|24.06|89.88|10|nagarpur
Kurume|33.32|130.52|16
Balıkesir|39.65|27.89|1|balikesir
Temuco|-38.74|-72.6|36
Krefeld|51.34|6.55|52
Seeb|23.67|58.19|148
Århus|56.16|10.21|124|arhus
Sasebo|33.17|129.73|16
Batangas|13.76|121.06|65
Al Jubayl|27.02|49.62|41|aljubayl
Pathein|16.78|94.73|38
Tegal|-6.87|109.14|15
Hialeah|25.86|-80.28|139
Djougou|9.71|1.67|149
Sylhet|24.9|91.87|10
Garland|32.91|-96.64|75
Ratlām|23.33|75.04|3|ratlam
Scottsdale|33.51|-111.9|101
Irving|32.81|-96.95|75
Košice|48.71|21.26|205|kosice
Chernivtsi|48.29|25.94|63
Dera Ghazi Khan|30.05|70.64|6|deraghazikhan
Coatzacoalcos|18.15|-94.44|4
Yuci|37.68|112.73|51
Sahiwal|30.67|73.1|6
Ternopil|49.55|25.59|63
Gasteiz / Vitoria|42.85|-2.67|55|gasteizvitoria
Yakutsk|62.03|129.73|9
Chesapeake|36.82|-76.27|201
Caruaru|-8.28|-35.98|12
Qinā|26.16|32.73|21|qina
Boa Vista|2.82|-60.67|12|boavista
Kediri|-7.82|112.02|15
Georgetown|6.8|-58.16|231
Ramagundam|18.75|79.47|3
Kismayo|-0.36|42.55|71
Ibb|13.97|44.18|88
Türkmenabat|39.07|63.58|156|turkmenabat
North Las Vegas|36.2|-115.12|179|northlasvegas
Granada|37.19|-3.61|55
Nizhnekamsk|55.64|51.82|9
Porto-Novo|6.5|2.6|149|portonovo
Halle (Saale)|51.48|11.98|52|hallesaale
Kitchener|43.43|-80.51|70
Centurion|-25.86|28.19|50
Magugpo Poblacion|7.45|125.8|65|magugpopoblacion
Dzerzhinsk|56.24|43.46|9
Takoradi|4.9|-1.76|85
Kiel|54.32|10.13|52
Linfen|36.09|111.52|51
Fremont|37.55|-121.99|43
Beni|0.49|29.47|19
Bordeaux|44.84|-0.58|79
Gangānagar|29.92|73.87|3|ganganagar
Chigasaki|35.34|139.4|16
Ghent|51.05|3.72|133|ghent gent
Taytay|14.56|121.13|65
Sōka|35.84|139.8|16|soka
Ngaoundéré|7.33|13.58|110|ngaoundere
Suncheon|34.95|127.49|11
Sejong|36.59|127.29|11
José C. Paz|-34.52|-58.77|2|josecpaz
Syktyvkar|61.66|50.81|9
Elche|38.26|-0.7|55
Marka|1.72|44.77|71
Nukus|42.45|59.61|82
Quilmes|-34.73|-58.26|2
Ḩalwān|29.84|31.3|21|halwan
Atani|6.01|6.75|14
Milton Keynes|52.04|-0.76|23|miltonkeynes
Magdeburg|52.13|11.63|52
Rio Verde|-17.8|-50.93|12|rioverde
Nawabshah|26.24|68.4|6
Tripoli|34.43|35.84|89
Bharatpur|27.22|77.49|3
Longueuil|45.53|-73.52|98
Atsugi|35.44|139.37|16
Croix-des-Bouquets|18.58|-72.23|118|croixdesbouquets
Uitenhage|-33.76|25.4|50
Ploieşti|44.95|26.02|91|ploiesti
Sungai Petani|5.65|100.49|105|sungaipetani
Binjai|3.6|98.49|15
Lucena|13.93|121.62|65
Ipatinga|-19.47|-42.54|12
Karīmnagar|18.44|79.13|3|karimnagar
Baton Rouge|30.44|-91.19|213|batonrouge
Rạch Giá|10.01|105.08|49|rachgia
Lille|50.63|3.06|79
Miri|4.4|113.99|105
Ciudad Lineal|40.45|-3.65|55|ciudadlineal
Bexley|51.44|0.15|23
Sumaré|-22.82|-47.27|12|sumare
Damanhūr|31.03|30.47|21|damanhur
Nassau|25.06|-77.34|232
San Lorenzo|-25.34|-57.51|104|sanlorenzo
Iquique|-20.21|-70.15|36
Kremenchuk|49.07|33.42|63
Puducherry|11.93|79.83|3
Sosnowiec|50.29|19.1|95
Al Minyā|28.09|30.76|21|alminya
Staryy Oskol|51.3|37.84|9|staryyoskol
Liaocheng|36.46|115.98|34
Gusau|12.17|6.66|14
Radom|51.4|21.15|95
Pilar|-34.46|-58.91|2
Shrīrāmpur|22.75|88.34|3|shrirampur
Sabzevar|36.21|57.68|28
Huambo|-12.78|15.74|64
Groznyy|43.31|45.69|9
Geelong|-38.15|144.36|40
Rāichūr|16.21|77.36|3|raichur
Huanggang|23.68|117|8
Quthbullapur|17.5|78.46|3
Mubi|10.27|13.27|14
Bukavu|-2.49|28.84|19
Lexington|37.99|-84.48|224
Juazeiro do Norte|-7.21|-39.32|12|juazeirodonorte
Mymensingh|24.76|90.41|10
Karnāl|29.69|76.98|3|karnal
Roodepoort|-26.16|27.87|50
Tanga|-5.07|39.1|69
Jingling|30.65|113.1|13
Sucre|-19.03|-65.26|108
Nacala|-14.56|40.69|121
Ashdod|31.79|34.65|147
Minamirinkan|35.5|139.44|16
Oviedo|43.36|-5.84|55
Paramaribo|5.87|-55.17|233
Adıyaman|37.76|38.28|1|adiyaman
Arrah|25.56|84.66|3
Okara|30.81|73.45|6
Nārāyanganj|23.61|90.5|10|narayanganj
Tongchuanshi|35.07|109.08|30
Imphal|24.81|93.94|3
Najafābād|32.63|51.37|28|najafabad
Paradise|36.1|-115.15|179
Qarshi|38.86|65.79|82
Gosāba|22.17|88.8|3|gosaba
Puerto Princesa|9.74|118.74|65|puertoprincesa
Xintai|35.9|117.75|34
Santa Cruz de Tenerife|28.47|-16.25|55|santacruzdetenerife
Haeju|38.04|125.71|56
Graz|47.07|15.45|96
Ikire|7.37|4.19|14
Embu|-23.65|-46.85|12
Formosa|-26.18|-58.17|2
Shakhty|47.71|40.21|9
Blagoveshchensk|50.28|127.54|9
Olongapo|14.83|120.28|65
Banja Luka|44.78|17.19|159|banjaluka
Neyshābūr|36.21|58.8|28|neyshabur
Wuxue|29.85|115.55|13
Babruysk|53.14|29.22|93
Rishon LeẔiyyon|31.97|34.79|147|rishonleziyyon
Campeche|19.84|-90.53|4
Richmond|37.55|-77.46|201
Cabanatuan City|15.49|120.97|65|cabanatuancity
Mirzāpur|25.14|82.57|3|mirzapur
Messina|38.19|15.55|74
Dehiwala-Mount Lavinia|6.84|79.87|171|dehiwalamountlavinia dehiwalamtlavinia
Takarazuka|34.8|135.36|16
Kharagpur|22.34|87.33|3
Dhanbād|23.8|86.44|3|dhanbad
Tanjore|10.79|79.14|3
Badalona|41.45|2.25|55
Ageoshimo|35.97|139.61|16
Binangonan|14.46|121.19|65
Oberhausen|51.48|6.86|52
Chon Buri|13.36|100.98|35|chonburi
Verona|45.43|10.98|74
Prokop’yevsk|53.91|86.72|9|prokopyevsk
Eldoret|0.52|35.27|67
Wuhai|39.68|106.82|87
Bertoua|4.58|13.68|110
Imperatriz|-5.53|-47.49|12
San Pedro de Macorís|18.45|-69.31|76|sanpedrodemacoris
Amarnāth|19.2|73.17|3|amarnath
Taiping|4.85|100.73|105
Alor Setar|6.12|100.36|105|alorsetar
Purwokerto|-7.42|109.23|15
Colombo|-25.29|-49.22|12
Jamaica|40.69|-73.81|17
Rybinsk|58.04|38.84|9
Hobart|-42.88|147.33|234
Santa Rosa|14.31|121.11|65|santarosa
Kisumu|-0.1|34.76|67
San Bernardino|34.11|-117.29|43|sanbernardino
Imus|14.43|120.94|65
Freiburg|48|7.85|52
Northampton|52.25|-0.88|23
Purwakarta|-6.56|107.44|15
Zelenograd|55.98|37.18|9
Archway|51.57|-0.13|23
Mirpur Khas|25.53|69.01|6|mirpurkhas
Daloa|6.88|-6.45|45
Mek'ele|13.5|39.48|66|mekele
Biysk|52.54|85.21|9
Concepción|-36.83|-73.05|36|concepcion
Novi Sad|45.25|19.84|115|novisad
Monclova|26.91|-101.42|4
Mucumpiz|8.42|-71.13|61
La Paz|24.14|-110.3|4|lapaz
Velikiy Novgorod|58.52|31.27|9|velikiynovgorod
Owerri|5.48|7.03|14
Shagamu|6.85|3.65|14
Taboão da Serra|-23.63|-46.79|12|taboaodaserra
Nazrēt|8.55|39.27|66|nazret
Nāgercoil|8.18|77.43|3|nagercoil
Lutsk|50.76|25.34|63
Bergen|60.39|5.32|185
Brăila|45.27|27.97|91|braila
Naz̧arābād|35.95|50.61|28|nazarabad
Guangyuan|32.44|105.82|25
Būkān|36.52|46.21|28|bukan
Spokane|47.66|-117.43|161
Norwich|52.63|1.3|23
Jacareí|-23.31|-45.97|12|jacarei
Chōfu|35.66|139.55|16|chofu
Loa Janan|-0.58|117.1|15|loajanan
Rancagua|-34.17|-70.74|36
Mokotów|52.19|21.03|95|mokotow
Nogales|31.31|-110.94|4
Birmingham|33.52|-86.8|235
Bukit Mertajam|5.36|100.47|105|bukitmertajam
Lipa City|13.94|121.16|65|lipacity
Marília|-22.21|-49.95|12|marilia
Lübeck|53.87|10.69|52|lubeck
Sepang|2.69|101.75|105
Cartagena|37.61|-0.99|55
Esenyurt|41.03|28.68|1
Modesto|37.64|-121|43
Kırıkkale|39.85|33.51|1|kirikkale
Hailar|49.2|119.7|87
Terrassa|41.57|2.02|55
Abha|18.22|42.51|41
Tarhuna|32.44|13.63|126
Idkū|31.31|30.3|21|idku
Matsumoto|36.23|137.97|16
Daliang|22.84|113.25|8
Qui Nhon|13.78|109.22|49|quinhon
Des Moines|41.6|-93.61|236|desmoines
Pāli|25.77|73.32|3|pali
Arroyo Naranjo|23.04|-82.38|78|arroyonaranjo
Bogra|24.85|89.37|10
Kostanay|53.21|63.62|80
Antakya|36.21|36.16|1
Rochester|43.15|-77.62|17
Chuncheon|37.87|127.73|11|chuncheon 춘천
Vũng Tàu|10.35|107.08|49|vungtau
Eindhoven|51.44|5.48|155
Pematangsiantar|2.96|99.07|15
Kanggye|40.97|126.59|56
Presidente Prudente|-22.13|-51.39|12|presidenteprudente
Sanming|26.25|117.62|47
Sohag|26.56|31.69|21
Rennes|48.11|-1.67|79
São Leopoldo|-29.76|-51.15|12|saoleopoldo
Ijebu-Ode|6.82|3.92|14|ijebuode
Yamunānagar|30.13|77.28|3|yamunanagar
Nakhon Ratchasima|14.97|102.1|35|nakhonratchasima
Toruń|53.01|18.6|95|torun
Oruro|-17.98|-67.15|108
Kielce|50.87|20.63|95
Rewa|24.53|81.29|3
La Romana|18.43|-68.97|76|laromana
Gaborone|-24.65|25.91|237
Hangu|39.25|117.79|7
Maryvale|33.5|-112.18|101
Tacoma|47.25|-122.44|161
Lobito|-12.36|13.54|64
Ciputat|-6.24|106.7|15
Sirjan|29.45|55.68|28
Arlington|38.88|-77.1|201
San Pablo|14.07|121.33|65|sanpablo
Jerez de la Frontera|36.69|-6.14|55|jerezdelafrontera
Fontana|34.09|-117.44|43
Oxnard|34.2|-119.18|43
Ciampea|-6.55|106.7|15
Kasukabe|35.98|139.75|16
Oradea|47.05|21.92|91
Annaba|36.9|7.77|83
Sabadell|41.54|2.11|55
Móstoles|40.32|-3.86|55|mostoles
Toamasina|-18.15|49.4|107
Dinājpur|25.63|88.64|10|dinajpur
Buenavista|19.61|-99.17|4
Itabuna|-14.79|-39.28|12
Kishiwada|34.47|135.37|16
Suzhou|33.64|116.98|54
São Carlos|-22.02|-47.89|12|saocarlos
Linz|48.31|14.29|96
Alcalá de Henares|40.48|-3.36|55|alcaladehenares
Gaoping|30.78|106.1|25
Numazu|35.1|138.87|16
Ivano-Frankivsk|48.92|24.71|63|ivanofrankivsk
Moreno Valley|33.94|-117.23|43|morenovalley
Secunderabad|17.5|78.54|3
Jōetsu|37.15|138.24|16|joetsu
Debrecen|47.53|21.62|94
Bīdar|17.91|77.52|3|bidar
Padova|45.41|11.89|74
Las Tunas|20.96|-76.95|78|lastunas
Sa Dec|10.29|105.76|49|sadec
Hortolândia|-22.86|-47.22|12|hortolandia
Bayamón|18.4|-66.16|206|bayamon
Daqing|46.58|125|33
Puerto Vallarta|20.62|-105.23|4|puertovallarta
Agartala|23.84|91.28|3
Erfurt|50.98|11.03|52
Monghyr|25.37|86.47|3
Edéa|3.8|10.13|110|edea
Odawara|35.26|139.16|16
Atsiaman|5.7|-0.33|85
Osmaniye|37.07|36.25|1
Burnaby|49.27|-122.95|183
Bābol|36.55|52.68|28|babol
Burhānpur|21.31|76.23|3|burhanpur
Tampere|61.5|23.79|189
Tapachula|14.9|-92.26|4
Yiyang|28.59|112.33|58
Çorlu|41.16|27.8|1|corlu
Linxia Chengguanzhen|35.6|103.21|48|linxiachengguanzhen
Barisāl|22.7|90.37|10|barisal
Cileungsir|-6.39|106.96|15
Nadiād|22.69|72.86|3|nadiad
Mossoró|-5.19|-37.34|12|mossoro
Pskov|57.81|28.35|9
Fayetteville|35.05|-78.88|144
Yuncheng|35.02|110.99|51
Al Khums|32.65|14.26|126|alkhums
Huntington Beach|33.66|-118|43|huntingtonbeach
Chiniot|31.72|72.98|6
Itapevi|-23.55|-46.93|12
Chāpra|25.78|84.75|3|chapra
Rengasdengklok|-6.16|107.3|15
Sete Lagoas|-19.47|-44.25|12|setelagoas
La Pintana|-33.58|-70.63|36|lapintana
Yonkers|40.93|-73.9|17
Glendale|34.14|-118.26|43
Chiang Mai|18.79|98.98|35|chiangmai
Petropavl|54.87|69.15|80
Cabimas|10.4|-71.45|61
Dindigul|10.37|77.98|3
Aurora|41.76|-88.32|68
Montgomery|32.37|-86.3|235
Columbus|32.46|-84.99|200
Nicosia|35.18|33.36|238
Santo Domingo de los Colorados|-0.25|-79.18|86|santodomingodeloscolorados
Jalālābād|34.43|70.45|59|jalalabad
Ugep|5.81|8.08|14
Yanbu|24.09|38.06|41
Charleroi|50.41|4.44|133
São José|-28.21|-49.16|12|saojose
Ladner|49.09|-123.08|183
New Cairo|30.03|31.47|21|newcairo
Sumedang|-6.86|107.92|15
Petaẖ Tiqwa|32.09|34.89|147|petahtiqwa
Panchkula|30.69|76.85|3
Thika|-1.03|37.07|67
Osh|40.53|72.8|138
Oral|51.23|51.37|80
Az Zāwīyah|32.76|12.73|126|azzawiyah
Salé Al Jadida|34|-6.74|57|salealjadida
Chakwama|11.56|9.66|14
Pokhara|28.27|83.97|106
Shahkot|31.57|73.49|6
Sīkar|27.61|75.14|3|sikar
Tilburg|51.56|5.09|155
Balakovo|52.03|47.8|9
Armavir|44.99|41.12|9
Kamoke|31.98|74.22|6
Saidpur|25.78|88.89|10
Āmol|36.47|52.35|28|amol
Bila Tserkva|49.81|30.11|63|bilatserkva
Dudley|52.5|-2.08|23
Hagen|51.36|7.47|52
Saskatoon|52.13|-106.67|239
Gliwice|50.3|18.68|95
Changji|44.01|87.3|60
Malolos|14.84|120.81|65
Amarillo|35.22|-101.83|75
Bulandshahr|28.4|77.86|3
Capiatá|-25.36|-57.45|104|capiata
Pamplona|42.82|-1.64|55
Purnia|25.78|87.47|3
Kaiyuan|23.7|103.3|44
Rostock|54.09|12.14|52
Sibu|2.3|111.82|105
Arnavutköy|41.18|28.74|1|arnavutkoy
Machala|-3.26|-79.96|86
Little Rock|34.75|-92.29|240|littlerock
Hospet|15.27|76.39|3
Fuenlabrada|40.28|-3.79|55
Mentougou|39.94|116.09|5
Akron|41.08|-81.52|141
Talca|-35.43|-71.66|36
Gurgaon|28.46|77.03|3
Ciudad Madero|22.27|-97.84|4|ciudadmadero
Shreveport|32.53|-93.75|213
Ðà Lạt|11.95|108.44|49|dalat
Bīrjand|32.87|59.22|28|birjand
San-Pédro|4.75|-6.64|45|sanpedro
Vientiane|17.97|102.6|241
Aberdeen|57.14|-2.1|184
Kure|34.23|132.57|16
İzmit|40.76|29.93|1|izmit
Reims|49.27|4.03|79
Laayoune|27.14|-13.19|242
Palmas|-10.17|-48.33|12
Parauapebas|-6.07|-49.9|12
Icheon-si|37.28|127.44|11|icheonsi
Townsville|-19.27|146.81|77
Sambhal|28.58|78.57|3
Americana|-22.74|-47.33|12
Engel’s|51.48|46.11|9|engels
Gandhinagar|23.22|72.68|3
Burgas|42.51|27.47|125
Murwāra|23.84|80.39|3|murwara
Nagaoka|37.45|138.85|16
Guri-si|37.6|127.14|11|gurisi
Coro|11.4|-69.67|61
Nishi-Tokyo-shi|35.73|139.54|16|nishitokyoshi
Xinhui|22.46|113.05|8
Grand Rapids|42.96|-85.67|164|grandrapids
Kendari|-3.98|122.52|15
Petrolina|-9.4|-40.5|12
Yamoussoukro|6.82|-5.28|45
Kassel|51.32|9.5|52
Nāngloi Jāt|28.68|77.07|3|nangloijat
Severodvinsk|64.56|39.83|9
Mobile|30.69|-88.04|235
Portsmouth|50.8|-1.09|23
Nnewi|6.02|6.92|14
Parung|-6.42|106.73|15
Divinópolis|-20.14|-44.89|12|divinopolis
Başakşehir|41.09|28.8|1|basaksehir
Ezhou|30.4|114.83|13
Maracanaú|-3.88|-38.63|12|maracanau
Itami|34.78|135.4|16
Nam Định|20.43|106.18|49|namdinh
Uji|34.89|135.8|16
Machilīpatnam|16.19|81.14|3|machilipatnam
Hyesan|41.4|128.18|56
Salt Lake City|40.76|-111.89|243|saltlakecity
Bayamo|20.37|-76.64|78
Katihar|25.54|87.57|3
Tanjung Pinang|0.92|104.46|15|tanjungpinang
Pār Naogaon|24.8|88.95|10|parnaogaon
Newcastle upon Tyne|54.97|-1.61|23|newcastleupontyne
Klaipėda|55.71|21.14|192|klaipeda
Zabrze|50.32|18.79|95
Bojnūrd|37.47|57.33|28|bojnurd
Guatire|10.47|-66.54|61
Humen|22.82|113.67|8
Sidi Bel Abbès|35.19|-0.63|83|sidibelabbes
Hat Yai|7.01|100.48|35|hatyai
Haicheng|40.85|122.75|31
Suzuka|34.88|136.58|16
Zinder|13.81|8.99|150
Curug|-6.27|106.56|15
Barrancabermeja|7.07|-73.85|22
Zlatoust|55.17|59.65|9
Ormoc|11.01|124.61|65
Bhiwāni|28.79|76.14|3|bhiwani
Huntsville|34.73|-86.59|235
Zoucheng|35.4|116.97|34
Cork|51.9|-8.47|131
Al Fallūjah|33.35|43.79|26|alfallujah
Ise-Ekiti|7.46|5.42|14|iseekiti
Vantaa|60.29|25.04|189
Kōfu|35.67|138.57|16|kofu
Paarl|-33.73|18.98|50
Tallahassee|30.44|-84.28|139
Saddiqabad|28.31|70.13|6
Banī Suwayf|29.07|31.1|21|banisuwayf
Planaltina|-15.62|-47.65|12
Sunrise Manor|36.21|-115.07|179|sunrisemanor
Syzran’|53.16|48.47|9|syzran
Bytom|50.35|18.93|95
Mwene-Ditu|-7.01|23.45|19|mweneditu
Panalanoy|11.25|125.01|65
Izumi|34.48|135.43|16
Santarém|-2.44|-54.71|12|santarem
Wanxian|30.82|108.37|24
Kabwe|-14.45|28.45|117
Quelimane|-17.88|36.89|121
San Fernando del Valle de Catamarca|-28.47|-65.79|2|sanfernandodelvalledecatamarca
Almería|36.84|-2.46|55|almeria
Camaçari|-12.7|-38.32|12|camacari
Labuan Bajo|-8.5|119.89|15|labuanbajo
Cibinong|-6.48|106.85|15
Donghai|22.95|115.64|8
Baiyin|36.55|104.17|48
Mabalacat City|15.22|120.57|65|mabalacatcity
Santa Bárbara d'Oeste|-22.75|-47.41|12|santabarbaradoeste
Laizhou|37.18|119.94|34
Kultali|21.9|88.4|3
Praga Południe|52.24|21.09|95|pragapoludnie
Rio Grande|-32.03|-52.1|12|riogrande
Grand Prairie|32.75|-97|75|grandprairie
Mohammedia|33.69|-7.38|57
Sutton|51.35|-0.2|23
Qo‘qon|40.53|70.94|82|qoqon
Petropavlovsk-Kamchatsky|53.04|158.65|9|petropavlovskkamchatsky
Chilpancingo|17.55|-99.51|4
Trieste|45.65|13.78|74
Cachoeiro de Itapemirim|-20.85|-41.11|12|cachoeirodeitapemirim
Kikwit|-5.04|18.82|19
Pinar del Río|22.42|-83.7|78|pinardelrio
Pagadian|7.83|123.44|65
Pābna|24.01|89.24|10|pabna
Cienfuegos|22.15|-80.45|78
Beersheba|31.25|34.79|147
Overland Park|38.98|-94.67|212|overlandpark
Raebareli|26.23|81.23|3
Shibīn al Kawm|30.55|31.01|21|shibinalkawm
Hitachi|36.6|140.65|16
Antsirabe|-19.87|47.03|107
Zawiya|32.75|12.73|126
Madiun|-7.63|111.52|15
Haridwar|29.95|78.16|3
Leganés|40.33|-3.76|55|leganes
Ad-Damazin|11.79|34.36|84|addamazin
Arica|-18.47|-70.3|36
Le Havre|49.49|0.11|79|lehavre
Swindon|51.56|-1.78|23
Singrauli|24.2|82.68|3
Richmond Hill|43.87|-79.44|70|richmondhill
Donostia / San Sebastián|43.31|-1.97|55|donostiasansebastian
Hamm|51.68|7.82|52
Knoxville|35.96|-83.92|170
Jamaame|0.07|42.74|71
Poza Rica de Hidalgo|20.53|-97.46|4|pozaricadehidalgo
Moratuwa|6.77|79.88|171
Kütahya|39.42|29.98|1|kutahya
Mainz|49.98|8.28|52
Meycauayan|14.74|120.96|65
Brescia|45.54|10.21|74
Worcester|42.26|-71.8|167
Zaoyang|32.13|112.75|13
Paltan|23.74|90.41|10
Jūnāgadh|21.52|70.46|3|junagadh
Mutare|-18.97|32.67|102
Mbandaka|0.05|18.26|19
Pemalang|-6.89|109.38|15
Quanzhou|24.91|118.59|47
San Luis|-33.3|-66.34|2|sanluis
Geneva|46.2|6.15|220|geneva geneve
Tarlac City|15.48|120.6|65|tarlaccity
Būrewāla|30.17|72.65|6|burewala
Brownsville|25.9|-97.5|75
Baishan|41.94|126.42|42
Sūjāngarh|27.7|74.47|3|sujangarh
Zaozhuang|34.86|117.55|34
Kushiro|42.98|144.37|16
Cergy-Pontoise|49.04|2.08|79|cergypontoise
Çorum|40.55|34.95|1|corum
Ellore|16.71|81.1|3
Pātan|27.68|85.31|106|patan
Manta|-0.96|-80.71|86
Lembang|-6.81|107.62|15
Bhusāval|21.04|75.79|3|bhusaval
Pak Kret|13.91|100.5|35|pakkret
Khandwa|21.82|76.35|3
Santander|43.46|-3.8|55
Liège|50.63|5.57|133|liege
Cúa|10.16|-66.88|61|cua
Sakura|35.72|140.23|16
Kamensk-Ural’skiy|56.42|61.93|9|kamenskuralskiy
Itaboraí|-22.74|-42.86|12|itaborai
Blida|36.47|2.83|83
Newport News|37.08|-76.47|201|newportnews
Santa Clarita|34.39|-118.54|43|santaclarita
Biratnagar|26.46|87.27|106
Carletonville|-26.36|27.4|50
Bahraigh|27.57|81.59|3
Barrie|44.4|-79.67|70
Monywa|22.11|95.14|38
Richmond|49.17|-123.14|183
Prato|43.88|11.1|74
Probolinggo|-7.75|113.22|15
Sirsa|29.53|75.03|3
Guarenas|10.47|-66.62|61
Anda|46.4|125.31|33
Saarbrücken|49.23|7.01|52|saarbrucken
Shangqiu|34.45|115.65|39
Wādī as Sīr|31.95|35.82|114|wadiassir
Groningen|53.22|6.57|155
Taranto|40.46|17.25|74
Malacca|2.2|102.24|105
Chandannagar|22.86|88.37|3
Gangneung|37.75|128.87|11|gangneung 강릉
Baharampur|24.1|88.25|3
Dodoma|-6.17|35.74|69
Crawley|51.11|-0.18|23
Rio Claro|-22.41|-47.56|12|rioclaro
Tāngāil|24.25|89.92|10|tangail
Matadi|-5.84|13.46|19
Castelló de la Plana|39.99|-0.05|55|castellodelaplana
Nepean|45.34|-75.72|70
Atyrau|47.12|51.88|80
Yangju|37.83|127.06|11
Indaiatuba|-23.09|-47.21|12
Surendranagar|22.73|71.65|3
Varāmīn|35.32|51.65|28|varamin
Dosquebradas|4.84|-75.67|22
Passo Fundo|-28.26|-52.41|12|passofundo
Xianning|29.84|114.32|13
Legaspi|13.14|123.74|65
Korla|41.76|86.15|60
Cotabato|7.22|124.25|65
Podolsk|55.42|37.55|9
Vizianagaram|18.12|83.41|3
Providence|41.82|-71.41|244
Ila Orangun|8.02|4.9|14|ilaorangun
Qianjiang|30.42|112.89|13
Chenzhou|25.8|113.03|58
Burgos|42.34|-3.7|55
Klerksdorp|-26.85|26.67|50
Si Racha|13.17|100.93|35|siracha
Tiaret|35.37|1.32|83
Amadora|38.75|-9.23|196
Ipswich|52.06|1.16|23
Saki|8.67|3.39|14
Chlef|36.17|1.33|83
Fort Lauderdale|26.12|-80.14|139|fortlauderdale ftlauderdale
East Flatbush|40.65|-73.93|17|eastflatbush
Anjō|34.96|137.08|16|anjo
Spring Valley|36.11|-115.25|179|springvalley
Kutaisi|42.27|42.69|130
Jingzhou|30.35|112.19|13
Proddatūr|14.75|78.55|3|proddatur
Sittwe|20.15|92.9|38
Ar Raqqah|35.95|39.01|97|arraqqah
Meiktila|20.88|95.86|38
Loum|4.72|9.74|110
Vellore|12.92|79.13|3
Hugli|22.91|88.4|3
Alappuzha|9.49|76.33|3
Santa Ana|13.99|-89.56|194|santaana
Chattanooga|35.05|-85.31|170
Malāyer|34.3|48.82|28|malayer
Bielsko-Biala|49.82|19.05|95|bielskobiala
Yuzhno-Sakhalinsk|46.95|142.74|9|yuzhnosakhalinsk
Almere Stad|52.37|5.21|155|almerestad
Split|43.51|16.44|158
Saint-Étienne|45.43|4.39|79|saintetienne stetienne
Amroha|28.9|78.47|3
Regina|50.45|-104.62|239
Zhenzhou|32.28|119.17|27
Saint-Louis|16.02|-16.49|72|saintlouis stlouis
Turku|60.45|22.27|189
Tempe|33.41|-111.91|101
Xindi|29.82|113.47|13
Oceanside|33.2|-117.38|43
Tsukuba|36.2|140.1|16
Sāveh|35.02|50.36|28|saveh
Wigan|53.54|-2.64|23
Garden Grove|33.77|-117.94|43|gardengrove
Khowy|38.55|44.95|28
Mzuzu|-11.47|34.02|172
Siverek|37.76|39.32|1
Rancho Cucamonga|34.11|-117.59|43|ranchocucamonga
Cape Coral|26.56|-81.95|139|capecoral
Jiutai|44.15|125.83|42
Hirosaki|40.59|140.47|16
Santa Rosa|38.44|-122.71|43|santarosa
Naga|13.62|123.18|65
Cotia|-23.6|-46.92|12
Tomakomai|42.64|141.6|16
Tambaram|12.92|80.13|3
Pamulang|-6.34|106.74|15
Bo|7.96|-11.74|146
Pathānkot|32.27|75.65|3|pathankot
Hadano|35.37|139.22|16
Bozhou|33.88|115.77|54
Cikupa|-6.24|106.51|15
Bhind|26.57|78.79|3
Puerto Cabello|10.47|-68.01|61|puertocabello
Obihiro|42.92|143.2|16
Ube|33.94|131.25|16
Kramators’k|48.72|37.56|63|kramatorsk
Shimla|31.1|77.17|3
Croydon|51.38|-0.1|23
Myeik|12.44|98.6|38
Khān Yūnis|31.34|34.31|209|khanyunis
Bata|1.86|9.77|245
Midrand|-25.99|28.13|50
Chicoloapan|19.42|-98.9|4
Ongole|15.5|80.04|3
Vancouver|45.64|-122.66|161
Gadag-Betageri|15.42|75.62|3|gadagbetageri
Licheng|23.3|113.82|8
Salatiga|-7.33|110.49|15
Miskolc|48.1|20.78|94
Isparta|37.76|30.55|1
Weinan|34.5|109.51|30
Kaolack|14.15|-16.07|72
Walsall|52.59|-1.98|23
Herne|51.54|7.23|52
Mansfield|53.13|-1.2|23
Olsztyn|53.78|20.49|95
Francisco Morato|-23.28|-46.75|12|franciscomorato
Hino|35.67|139.4|16
Netanya|32.33|34.86|147
Nanping|26.64|118.17|47
Bida|9.08|6.01|14
Sioux Falls|43.55|-96.7|246|siouxfalls
Prizren|42.21|20.74|190
Dongling|41.81|123.58|31
Bacău|46.57|26.91|91|bacau
Oxford|51.75|-1.26|23
Phra Pradaeng|13.66|100.53|35|phrapradaeng
Dagupan|16.04|120.33|65
Peoria|33.58|-112.24|101
Ontario|34.06|-117.65|43
Navsāri|20.94|72.92|3|navsari
Mülheim|51.43|6.88|52|mulheim
Kulim|5.36|100.56|105
Puri|19.8|85.82|3
Haldia|22.06|88.11|3
Jackson|32.3|-90.18|247
Temirtau|50.05|72.96|80
Jacobabad|28.28|68.44|6
Khammam|17.25|80.14|3
Carolina|18.38|-65.96|206
Uvira|-3.4|29.14|19
Portoviejo|-1.05|-80.45|86
Rāiganj|25.61|88.12|3|raiganj
Takaoka|36.75|137.02|16
Ingrāj Bāzār|25|88.15|3|ingrajbazar
Araçatuba|-21.21|-50.43|12|aracatuba
Fuyang|32.9|115.82|54
Kluang|2.03|103.32|105
Albacete|38.99|-1.86|55
Laiyang|36.98|120.71|34
Jaunpur|25.75|82.69|3
Ciudad del Carmen|18.65|-91.83|4|ciudaddelcarmen
Reggio Calabria|38.11|15.66|74|reggiocalabria
Jaffna|9.67|80.01|171
Arad|46.18|21.32|91
Bahir Dar|11.59|37.39|66|bahirdar
Baranovichi|53.13|26.01|93
Chalco|19.26|-98.9|4
Toulon|43.12|5.93|79
Jabālyā|31.53|34.48|209|jabalya
Araraquara|-21.79|-48.18|12
Bordj Bou Arreridj|36.07|4.76|83|bordjbouarreridj
Angers|47.47|-0.55|79
Pátra|38.24|21.73|168|patra
Alcorcón|40.35|-3.82|55|alcorcon
Ech Chettia|36.2|1.26|83|echchettia
Jamālpur|24.92|89.95|10|jamalpur
Ferraz de Vasconcelos|-23.54|-46.37|12|ferrazdevasconcelos
Chirchiq|41.47|69.58|82
Eloy Alfaro|-2.18|-79.86|86|eloyalfaro
Jingmen|31.03|112.2|13
Berezniki|59.41|56.82|9
Awka|6.21|7.07|14
Volgodonsk|47.51|42.15|9
Khouribga|32.88|-6.91|57
Breda|51.59|4.78|155
Piteşti|44.85|24.87|91|pitesti
Ijero-Ekiti|7.82|5.07|14|ijeroekiti
Miass|55.05|60.11|9
Berazategui|-34.77|-58.21|2
Korhogo|9.46|-5.63|45
Abakan|53.72|91.43|9
Fianarantsoa|-21.45|47.09|107
Getafe|40.31|-3.73|55
Plumbon|-6.71|108.47|15
Banhā|30.46|31.18|21|banha
Novocherkassk|47.42|40.09|9
Elk Grove|38.41|-121.37|43|elkgrove
Springfield|37.22|-93.3|197
Pembroke Pines|26|-80.22|139|pembrokepines
Arapiraca|-9.75|-36.66|12
Fuling|29.71|107.4|24
Daşoguz|41.84|59.97|156|dasoguz
Fatehpur|25.93|80.81|3
Osnabrück|52.27|8.05|52|osnabruck
Beni Mellal|32.34|-6.35|57|benimellal
Gāndhīdhām|23.08|70.13|3|gandhidham
Ocumare del Tuy|10.12|-66.78|61|ocumaredeltuy
Gaozhou|21.94|110.85|8
Kamakura|35.31|139.55|16
Ulanhot|46.08|122.08|87
Khobar|26.28|50.21|41
H̱olon|32.01|34.78|147|holon
Shanwei|22.78|115.35|8
Oakville|43.45|-79.68|70
Deer Valley|33.68|-112.13|101|deervalley
Tuluá|4.08|-76.2|22|tulua
Warrington|53.39|-2.58|23
Bushehr|28.97|50.84|28
Nandyāl|15.48|78.48|3|nandyal
Saga|33.23|130.3|16
Esmeraldas|0.96|-79.65|86
Muzaffargarh|30.07|71.19|6
Jiaozhou|36.28|120|34
Udupi|13.33|74.75|3
Banjaran|-7.05|107.59|15
Szeged|46.25|20.15|94
Fendou|45.21|130.9|33
Loni|28.75|77.29|3
Serang|-6.12|106.15|15
Lages|-27.82|-50.33|12
Port Saint Lucie|27.29|-80.35|139|portsaintlucie portstlucie
Salem|44.94|-123.04|175
Basel|47.56|7.57|220
Sītāpur|27.56|80.68|3|sitapur
Zenica|44.2|17.9|159
Burlington|43.39|-79.84|70
Solingen|51.17|7.08|52
Fergana|40.38|71.78|82
Kigoma|-4.88|29.63|69
Muridke|31.8|74.26|6
Corona|33.88|-117.57|43
Shivpuri|25.42|77.66|3
Ḩawallī|29.33|48.03|173|hawalli
Pilsen|49.75|13.38|123
Inisa|7.85|4.33|14
Nazran’|43.23|44.77|9|nazran
Sousse|35.83|10.64|160
Bejaïa|36.76|5.08|83|bejaia
Barra Mansa|-22.54|-44.17|12|barramansa
Nossa Senhora do Socorro|-10.86|-37.13|12|nossasenhoradosocorro
Bhadrāvati|13.85|75.71|3|bhadravati
Slough|51.51|-0.6|23
Vinh|18.67|105.69|49
Parakou|9.34|2.63|149
Piraeus|37.94|23.65|168
Ādoni|15.63|77.27|3|adoni
Bournemouth|50.72|-1.88|23
Sidon|33.56|35.37|89
Maradi|13.5|7.1|150
Tsu|34.73|136.52|16
Eugene|44.05|-123.09|175
Peterborough|52.57|-0.25|23
Tongzhou|39.9|116.66|5
Verāval|20.91|70.37|3|veraval
Ludwigshafen am Rhein|49.48|8.45|52|ludwigshafenamrhein
Şalālah|17.02|54.09|148|salalah
Büyükçekmece|41.02|28.59|1|buyukcekmece
Aydın|37.85|27.84|1|aydin
Envigado|6.18|-75.59|22
Geneina|13.45|22.45|84
Anbu|23.45|116.68|8
McKinney|33.2|-96.62|75
Sambalpur|21.47|83.98|3
Leverkusen|51.03|6.98|52
Skikda|36.88|6.91|83
La Rioja|-29.41|-66.85|2|larioja
Gadag|15.43|75.63|3
Boma|-5.85|13.05|19
Mahābād|36.76|45.72|28|mahabad
Jiutepec|18.88|-99.18|4
Dourados|-22.22|-54.81|12
Suleja|9.18|7.18|14
Criciúma|-28.68|-49.37|12|criciuma
Kunduz|36.73|68.86|59
San Miguel|13.48|-88.18|194|sanmiguel
Sapele|5.89|5.68|14
Unnāo|26.55|80.49|3|unnao
Budaun|28.04|79.13|3
Coquimbo|-29.95|-71.34|36
Jīnd|29.32|76.32|3|jind
Đưc Trọng|11.74|108.37|49|ductrong
Fort Collins|40.59|-105.08|162|fortcollins ftcollins
Madhyamgram|22.69|88.45|3
Lancaster|34.7|-118.14|43
Rubtsovsk|51.51|81.21|9
Sayama|35.85|139.41|16
Sullana|-4.9|-80.69|20
Malakal|9.53|31.66|202
Phan Thiết|10.93|108.1|49|phanthiet
La Gi|10.66|107.77|49|lagi
Mytishchi|55.91|37.73|9
Kawanishi|34.82|135.42|16
Delegación Cuajimalpa de Morelos|19.37|-99.29|4|delegacioncuajimalpademorelos
Hebron|31.53|35.09|209
Xiaogan|30.93|113.92|13
Mejicanos|13.72|-89.19|194
Jāmuria|23.7|87.08|3|jamuria
Salamanca|20.57|-101.19|4
Chapecó|-27.1|-52.62|12|chapeco
Taunggyi|20.79|97.04|38
Dhamār|14.54|44.41|88|dhamar
Puerto Montt|-41.47|-72.94|36|puertomontt
Qapqal|43.8|81.09|60
İskenderun|36.59|36.17|1|iskenderun
Oyama|36.3|139.8|16
Salavat|53.38|55.91|9
Ziguinchor|12.57|-16.27|72
Cary|35.79|-78.78|144
Ashikaga|36.33|139.45|16
Bawshar|23.58|58.4|148
Puthia|24.37|88.83|10
Zhicheng|30.3|111.5|13
Lawang|-7.84|112.69|15
San Miguel del Padrón|23.1|-82.33|78|sanmigueldelpadron
Tarija|-21.54|-64.73|108
Oldenburg|53.14|8.21|52
Osan|37.15|127.07|11
Modena|44.65|10.93|74
Nijmegen|51.84|5.85|155
Jaigaon|26.85|89.38|3
Pasuruan|-7.65|112.91|15
Cuddalore|11.76|79.77|3
Grenoble|45.18|5.71|79
Sāmarrā’|34.2|43.89|26|samarra
Cambridge|52.2|0.12|23
Rzeszów|50.04|22|95|rzeszow
Tempe Junction|33.41|-111.94|101|tempejunction
Palmdale|34.58|-118.12|43
El Achir|36.06|4.63|83|elachir
Huzhou|30.87|120.09|32
Barreiras|-12.15|-44.99|12
Hayward|37.67|-122.08|43
Orai|25.99|79.45|3
Long Xuyên|10.39|105.44|49|longxuyen
Hoshiārpur|31.54|75.91|3|hoshiarpur
Doncaster|53.52|-1.13|23
San Luis Río Colorado|32.46|-114.77|4|sanluisriocolorado
San Cristóbal de las Casas|16.73|-92.64|4|sancristobaldelascasas
Melitopol|46.85|35.37|63
Sobral|-3.69|-40.35|12
Sunggal|3.58|98.62|15
Greater Sudbury|46.49|-80.99|70|greatersudbury
Ţalkhā|31.05|31.38|21|talkha
San Miguel|-34.54|-58.71|2|sanmiguel
Salinas|36.68|-121.66|43
Perbaungan|3.57|98.96|15
Pallāvaram|12.97|80.15|3|pallavaram
Ussuriysk|43.8|131.95|9
Nanpiao|41.1|120.75|31
Tiraspol|46.84|29.63|174
Moshi|-3.35|37.33|69
Toledo|10.38|123.64|65
Shikarpur|27.96|68.64|6
Westonaria|-26.32|27.65|50
Matsue|35.48|133.05|16
Hitachi-Naka|36.4|140.53|16|hitachinaka
Souk Ahras|36.29|7.95|83|soukahras
Osogbo|7.77|4.56|14
Sihanoukville|10.61|103.53|99
Pécs|46.07|18.23|94|pecs
Ruse|43.85|25.95|125
Batu Pahat|1.85|102.93|105|batupahat
San Pablo de las Salinas|19.67|-99.09|4|sanpablodelassalinas
Lampang|18.29|99.49|35
Nagareyama|35.86|139.9|16
Katsuta|36.38|140.53|16
Malabo|3.76|8.78|245
Kumagaya|36.13|139.39|16
Tema|5.67|-0.02|85
Yichun|47.72|128.88|33
Itajaí|-26.91|-48.66|12|itajai
Seogwipo|33.25|126.56|11
Hanumāngarh|29.58|74.33|3|hanumangarh
Salamanca|40.97|-5.66|55
Zemun|44.85|20.4|115
Kisi|9.08|3.85|14
Ilhéus|-14.79|-39.04|12|ilheus
Guyong|14.84|120.98|65
Gyeongju|35.84|129.21|11
Port Louis|-20.16|57.5|248|portlouis
Kanchipuram|12.84|79.7|3
Lianghu|29.99|120.9|32
Beipiao|41.79|120.78|31
Guangshui|31.62|114|13
Middelburg|-25.78|29.46|50
Mahajanga|-15.72|46.32|107
Lyubertsy|55.68|37.89|9
Butembo|0.14|29.29|19
La Serena|-29.9|-71.25|36|laserena
Leshan|29.56|103.76|25
Gandajika|-6.75|23.95|19
Frisco|33.15|-96.82|75
Zhaodong|46.07|125.98|33
Bnei Brak|32.08|34.83|147|bneibrak
Ambato|-1.25|-78.62|86
Cuautla|18.81|-98.94|4
Springfield|42.1|-72.59|167
Djelfa|34.67|3.26|83
Pasarkemis|-6.17|106.53|15
Kovrov|56.36|41.32|9
Viranşehir|37.22|39.76|1|viransehir
Tottori|35.5|134.23|16
San Cristóbal|18.42|-70.1|76|sancristobal
East Chattanooga|35.07|-85.25|170|eastchattanooga
Xinzhou|38.41|112.73|51
Limassol|34.68|33.04|238
Gondar|12.6|37.47|66
Pasadena|29.69|-95.21|75
Livorno|43.54|10.33|74
Río Cuarto|-33.13|-64.35|2|riocuarto
York|53.96|-1.08|23
Sanshui|23.15|112.89|8
Guna|24.65|77.31|3
Hafizabad|32.07|73.69|6
Enschede|52.22|6.9|155
Angra dos Reis|-23.01|-44.32|12|angradosreis
Bahādurgarh|28.69|76.94|3|bahadurgarh
Boshan|36.48|117.83|34
Yangchun|22.17|111.78|8
Bharūch|21.69|72.98|3|bharuch
Alexandria|38.8|-77.05|201
Salzburg|47.8|13.04|96
Nova Friburgo|-22.28|-42.53|12|novafriburgo
Medinīpur|22.42|87.32|3|medinipur
Pomona|34.06|-117.75|43
Chincha Alta|-13.41|-76.13|20|chinchaalta
Cairns|-16.92|145.77|77
Fyzābād|26.78|82.15|3|fyzabad
Dinapore|25.64|85.05|3
Linhai|28.86|121.14|32
Dingzhou|38.51|115|53
Rondonópolis|-16.47|-54.64|12|rondonopolis
As Samawah|31.33|45.29|26|assamawah
Uşak|38.67|29.41|1|usak
Jizzax|40.12|67.83|82
Hamilton|-37.78|175.28|207
Ponce|18.01|-66.62|206
Washington Heights|40.85|-73.94|17|washingtonheights
Lakewood|39.7|-105.08|162
Weihai|37.51|122.11|34
Baqubah|33.75|44.61|26
Neuss|51.2|6.69|52
Chenghua|23.46|116.77|8
Songnim|38.75|125.64|56
Silchar|24.83|92.8|3
Bānda|25.48|80.33|3|banda
Aksaray|38.37|34.03|1
Cần Giuộc|10.61|106.67|49|cangiuoc
Deyang|31.13|104.38|25
Yichun|27.83|114.4|73
Logroño|42.47|-2.45|55|logrono
Ōta|36.3|139.37|16|ota
Longfeng|46.53|125.1|33
Morena|26.5|78|3
Bảo Lộc|11.55|107.81|49|baoloc
Sibiu|45.8|24.15|91
Ciudad Benito Juárez|25.65|-100.1|4|ciudadbenitojuarez
Sunnyvale|37.37|-122.04|43
Guacara|10.23|-67.88|61
Abbotsford|49.06|-122.25|183
Bintulu|3.17|113.03|105
Itapecerica da Serra|-23.72|-46.85|12|itapecericadaserra
Escondido|33.12|-117.09|43
Kohat|33.58|71.45|6
Tonk|26.17|75.79|3
Kansas City|39.11|-94.63|212|kansascity
Qingyuan|23.7|113.03|8
Chetumal|18.51|-88.3|4
Saqqez|36.25|46.27|28
Benguela|-12.58|13.41|64
Komaki|35.28|136.92|16
El Tigre|8.89|-64.25|61|eltigre
Soreang|-7.03|107.52|15
Guarapuava|-25.39|-51.47|12
Gaomi|36.38|119.75|34
Rāj-Nāndgaon|21.1|81.03|3|rajnandgaon
Loudi|27.73|111.99|58
La Laguna|28.49|-16.32|55|lalaguna
Ōgaki|35.35|136.62|16|ogaki
Higashimurayama|35.75|139.47|16
Serilingampalle|17.49|78.3|3
Huangyan|28.65|121.27|32
Battambang|13.1|103.2|99
Chillán|-36.61|-72.1|36|chillan
Virār|19.46|72.81|3|virar
Parnamirim|-5.92|-35.26|12
Bago City|10.53|122.83|65|bagocity
Purwodadi|-7.09|110.92|15
Piedras Negras|28.7|-100.52|4|piedrasnegras
Kızıltepe|37.19|40.58|1|kiziltepe
Astoria|40.77|-73.93|17
Urganch|41.55|60.63|82
Balashikha|55.81|37.96|9
Poole|50.71|-1.98|23
Gloucester|51.87|-2.24|23
Vryheid|-27.77|30.79|50
Mascara|35.4|0.14|83
Malkajgiri|17.45|78.53|3
Gimcheon|36.12|128.12|11
Tordher|33.99|72.29|6
Dili|-8.56|125.57|249
Shāntipur|23.25|88.43|3|shantipur
Playa del Carmen|20.63|-87.08|4|playadelcarmen
Dijon|47.32|5.02|79
Hollywood|26.01|-80.15|139
Metro|-5.11|105.31|15
Burnley|53.8|-2.23|23
Ōme|35.78|139.24|16|ome
Cagliari|39.23|9.12|74
Borough Park|40.63|-74|17|boroughpark
Uppsala|59.86|17.64|103
Clarksville|36.53|-87.36|170
Huddersfield|53.65|-1.78|23
Kerch|45.36|36.48|63
Marvdasht|29.87|52.8|28
Dunhua|43.37|128.24|42
Huelva|37.27|-6.94|55
Chingola|-12.53|27.88|117
Arar|30.98|41.04|41
Yulin|22.63|110.15|145
Torrance|33.84|-118.34|43
Valencia|34.44|-118.61|43
Gyumri|40.79|43.85|128
Chizhou|30.66|117.48|54
Moriguchi|34.73|135.57|16
Badajoz|38.88|-6.97|55
Rockford|42.27|-89.09|68
El Limón|10.31|-67.63|61|ellimon
Lubuklinggau|-3.29|102.86|15
Nîmes|43.83|4.36|79|nimes
Bārākpur|22.77|88.36|3|barakpur
Palangkaraya|-2.21|113.92|15
Sujiatun|41.66|123.34|31
Caxias|-4.86|-43.36|12
Hạ Long|20.95|107.07|49|halong
Astanajapura|-6.8|108.63|15
Jijel|36.82|5.76|83
East Hampton|37.04|-76.33|201|easthampton
Telford|52.68|-2.45|23
Honggang|46.4|124.88|33
Huánuco|-9.93|-76.24|20|huanuco
Joliet|41.53|-88.08|68
Paterson|40.92|-74.17|227
Dundee|56.47|-2.97|184
Médéa|36.26|2.75|83|medea
Kolomna|55.08|38.78|9
Rafsanjān|30.41|55.99|28|rafsanjan
Ursynów|52.15|21.05|95|ursynow
Mestre|45.49|12.25|74
Bridgeport|41.18|-73.19|250
Haarlem|52.38|4.64|155
Khon Kaen|16.45|102.83|35|khonkaen
El Jadid|33.26|-8.51|57|eljadid
Kragujevac|44.02|20.92|115
Aktau|43.65|51.17|80
Nilópolis|-22.81|-43.41|12|nilopolis
Erode|11.34|77.73|3
Trondheim|63.43|10.4|185
Naperville|41.79|-88.15|68
Manama|26.23|50.59|251
Buôn Ma Thuột|12.67|108.04|49|buonmathuot
Kalemie|-5.95|29.19|19
Nakhodka|42.81|132.87|9
Târgu-Mureş|46.54|24.56|91|targumures
Gulu|2.77|32.3|109
Aix-en-Provence|43.53|5.45|79|aixenprovence
Ambāla|30.36|76.8|3|ambala
Cam Ranh|11.92|109.16|49|camranh
Matanzas|23.04|-81.58|78
Saint-Quentin-en-Yvelines|48.77|2.02|79|saintquentinenyvelines stquentinenyvelines
Poços de Caldas|-21.79|-46.56|12|pocosdecaldas
Blackburn|53.75|-2.48|23
Parma|44.8|10.33|74
Ruda Śląska|50.26|18.86|95|rudaslaska
Afyonkarahisar|38.76|30.54|1
Gweru|-19.45|29.82|102
Qujing|25.48|103.78|44
Puerto Plata|19.79|-70.69|76|puertoplata
Boise|43.61|-116.2|252
Hanzhong|33.08|107.02|30
Odense|55.4|10.39|124
Krishnanagar|23.41|88.49|3
Xinji|37.9|115.2|53
Marabá|-5.38|-49.13|12|maraba
Orkney|-26.98|26.67|50
Saharsa|25.87|86.6|3
Savannah|32.08|-81.1|200
Kampung Pasir Gudang Baru|1.47|103.88|105|kampungpasirgudangbaru
Cikampek|-6.42|107.46|15
Yamaguchi|34.18|131.47|16
Batāla|31.81|75.2|3|batala
Taishan|22.25|112.78|8
Potsdam|52.4|13.07|52
Tabora|-5.02|32.83|69
Concordia|-31.39|-58.02|2
Spanish Town|17.99|-76.96|137|spanishtown
Jhelum|32.93|73.73|6
Brest|48.39|-4.49|79
Khujand|40.28|69.62|163
Basildon|51.57|0.46|23
Mesquite|32.77|-96.6|75
Sikasso|11.32|-5.67|112
Sanya|18.24|109.5|81
Acheng|45.55|126.98|33
Lárisa|39.64|22.42|168|larisa
León|12.44|-86.88|135|leon
Le Mans|48|0.2|79|lemans
Kumba|4.64|9.45|110
Elektrostal’|55.79|38.45|9|elektrostal
Jinchang|38.5|102.19|48
Meizhou|24.29|116.12|8
Gorontalo|0.54|123.06|15
Syracuse|43.05|-76.15|17
Goma|-1.67|29.23|19
Maykop|44.61|40.11|9
Tizi Ouzou|36.71|4.05|83|tiziouzou
Wola|52.24|20.99|95
Kafr ash Shaykh|31.11|30.94|21|kafrashshaykh
Barysaw|54.23|28.5|93
Otaru|43.19|141|16
Dumai|1.67|101.44|15
Urayasu|35.67|139.89|16
Acarigua|9.55|-69.2|61
Saguenay|48.42|-71.07|98
Marawi City|8|124.28|65|marawicity
Luziânia|-16.25|-47.95|12|luziania
Stara Zagora|42.43|25.64|125|starazagora
Béchar|31.62|-2.22|83|bechar
Heidelberg|49.41|8.69|52
Kenema|7.88|-11.19|146
Cabo|-8.28|-35.03|12
Amiens|49.9|2.3|79
Calama|-22.46|-68.92|36
Macaé|-22.38|-41.78|12|macae
Cape Coast|5.11|-1.25|85|capecoast
Bhīmavaram|16.54|81.52|3|bhimavaram
Pyatigorsk|44.05|43.06|9
Middlesbrough|54.58|-1.23|23
Rybnik|50.1|18.54|95
Tanjungbalai|2.97|99.8|15
Mallawī|27.73|30.84|21|mallawi
Metairie Terrace|29.98|-90.16|213|metairieterrace
Tuzla|44.54|18.67|159
Khanpur|28.65|70.66|6
Nawābganj|24.59|88.27|10|nawabganj
Pasadena|34.15|-118.14|43
Jinhua|29.11|119.64|32
Paderborn|51.72|8.75|52
Kimberley|-28.73|24.76|50
Ciego de Ávila|21.84|-78.76|78|ciegodeavila
Jieshou|33.26|115.36|54
Yuen Long Kau Hui|22.45|114.03|29|yuenlongkauhui
Taza|34.21|-4.01|57
eMbalenhle|-26.53|29.07|50
Myingyan|21.46|95.39|38
Arnhem|51.98|5.91|155
Zheleznodorozhnyy|55.74|38.02|9
Zamora|19.99|-102.28|4
Tours|47.39|0.7|79
Petapa|14.5|-90.56|134
Bālurghāt|25.22|88.78|3|balurghat
Ibirité|-20.02|-44.06|12|ibirite
Yonago|35.43|133.33|16
Bolton|53.58|-2.43|23
Lauro de Freitas|-12.89|-38.33|12|laurodefreitas
Potosí|-19.58|-65.75|108|potosi
Khuzdar|27.81|66.61|6
Limoges|45.83|1.25|79
Rijeka|45.33|14.44|158
Paranaguá|-25.52|-48.53|12|paranagua
Ghazni|33.55|68.42|59
Orange|33.79|-117.85|43
Īlām|33.64|46.42|28|ilam
Gongzhuling|43.5|124.82|42
Córdoba|18.88|-96.93|4|cordoba
Comodoro Rivadavia|-45.86|-67.5|2|comodororivadavia
Kampung Sungai Ara|5.33|100.27|105|kampungsungaiara
Fullerton|33.87|-117.93|43
Killeen|31.12|-97.73|75
Norilsk|69.35|88.2|9
Nigel|-26.43|28.48|50
Los Teques|10.34|-67.04|61|losteques
Kaithal|29.8|76.4|3
Dayton|39.76|-84.19|141
Al’met’yevsk|54.9|52.32|9|almetyevsk
Darmstadt|49.87|8.65|52
Tirmiz|37.22|67.28|82
Tarragona|41.12|1.25|55
McAllen|26.2|-98.23|75
Lakhīmpur|27.95|80.78|3|lakhimpur
Mpumalanga|-29.81|30.64|50
Zaanstad|52.45|4.81|155
Hazāribāgh|23.99|85.36|3|hazaribagh
Kuwana|35.05|136.67|16
Vidisha|23.53|77.81|3
Ayacucho|-13.16|-74.22|20
Coquitlam|49.28|-122.78|183
Shanhaiguan|40|119.75|53
Tutamandahostel|-0.2|-78.5|86
Chamartín|40.46|-3.68|55|chamartin
Parepare|-4.01|119.63|15
Peristéri|38.02|23.69|168|peristeri
Amersfoort|52.16|5.39|155
Jeongeup|35.6|126.92|11
Bellevue|47.61|-122.2|161
Korolev|55.91|37.83|9
Dadu|26.73|67.78|6
Gojra|31.15|72.68|6
Sollentuna|59.43|17.95|103
Haldwani|29.22|79.53|3
Gbongan|7.48|4.35|14
Siem Reap|13.36|103.86|99|siemreap
Man|7.41|-7.55|45
Altay|47.85|88.13|60
Hābra|22.84|88.66|3|habra
Kumbakonam|10.96|79.39|3
Sidoarjo|-7.45|112.72|15
Şabāḩ as Sālim|29.26|48.06|173|sabahassalim
Kariya|34.98|136.98|16
Choloma|15.61|-87.95|140
Stockport|53.41|-2.16|23
Huadian|42.96|126.75|42
Weru|-6.71|108.5|15
Brighton|50.83|-0.14|23
Kolpino|59.75|30.59|9
San Juan del Río|20.39|-100|4|sanjuandelrio
Sekondi-Takoradi|4.93|-1.76|85|sekonditakoradi
Porbandar|21.64|69.61|3
Fuyu|45.18|124.82|42
Clermont-Ferrand|45.78|3.09|79|clermontferrand
Chitradurga|14.22|76.4|3
Metairie|29.98|-90.15|213
Chaohu|31.6|117.87|54
Ejigbo|7.9|4.31|14
Thānesar|29.97|76.83|3|thanesar
Tiruvannāmalai|12.23|79.07|3|tiruvannamalai
Anand|22.55|72.96|3
Parnaíba|-2.9|-41.78|12|parnaiba
Jacmel|18.23|-72.54|118
Obuase|6.2|-1.67|85
Itu|-23.26|-47.3|12
Dikirnis|31.09|31.59|21
Musashino|35.71|139.56|16
Jieshi|22.81|115.83|8
Castanhal|-1.29|-47.93|12
Colima|19.25|-103.73|4
Bhisho|-32.85|27.44|50
Negombo|7.21|79.84|171
Saint-Denis|-20.88|55.45|253|saintdenis stdenis
Irákleion|35.33|25.14|168|irakleion
Miramar|25.99|-80.23|139
Hami|42.83|93.51|60
Odintsovo|55.68|37.28|9
Foggia|41.46|15.55|74
Kānchrāpāra|22.96|88.43|3|kanchrapara
San Juan Sacatepéquez|14.72|-90.64|134|sanjuansacatepequez
Funtua|11.52|7.31|14
Dawei|14.08|98.19|38
Igboho|8.84|3.76|14
Apeldoorn|52.21|5.97|155
Shizuishan|39.23|106.77|198
Baia Mare|47.66|23.57|91|baiamare
Kabankalan|9.98|122.81|65
Podgorica|42.44|19.26|254
Hampton|37.03|-76.35|201
São Caetano do Sul|-23.62|-46.55|12|saocaetanodosul
West Valley City|40.69|-112|243|westvalleycity
Gejiu|23.36|103.15|44
Mahbūbnagar|16.74|77.99|3|mahbubnagar
Desē|11.13|39.63|66|dese
Lleida|41.62|0.62|55
Dimāpur|25.91|93.72|3|dimapur
Tasek Glugor|5.48|100.5|105|tasekglugor
Osorno|-40.57|-73.13|36
Jiagedaqi|50.42|124.12|87
Queimados|-22.72|-43.56|12
Kushtia|23.9|89.12|10
Kindu|-2.94|25.92|19
Baliuag|14.95|120.9|65
West Bromwich|52.52|-1.99|23|westbromwich
Cẩm Phả Mines|21.02|107.3|49|camphamines
Buguma|4.74|6.86|14
Shiqiao|22.95|113.36|8
Pyay|18.82|95.22|38
Rabak|13.18|32.74|84
Robertsonpet|12.96|78.28|3
Tyre|33.27|35.19|89
Moundou|8.57|16.08|157
Cajamarca|-7.16|-78.5|20
Hinthada|17.65|95.46|38
Hanam|37.54|127.21|11
Jayapura|-2.53|140.72|15
Bielany|52.29|20.94|95
Chhindwāra|22.06|78.94|3|chhindwara
Mandya|12.52|76.9|3
Cartago|4.75|-75.91|22
Okap|19.76|-72.2|118
Baturaja|-4.13|104.17|15
El Oued|33.36|6.86|83|eloued
Zama|35.49|139.39|16
Marbella|36.52|-4.89|55
's-Hertogenbosch|51.7|5.3|155|shertogenbosch
Rodriguez|14.76|121.2|65
Ajdabiya|30.76|20.23|126
Nevinnomyssk|44.63|41.94|9
San Mateo|14.7|121.12|65|sanmateo
Śródmieście|52.23|21.02|95|srodmiescie
León|42.6|-5.57|55|leon
Olathe|38.88|-94.82|212
Seto|35.23|137.1|16
Ikirun|7.91|4.67|14
Ciudad Acuña|29.32|-100.95|4|ciudadacuna
Léogâne|18.51|-72.63|118|leogane
Adiwerna|-6.94|109.13|15
Grimsby|53.57|-0.08|23
Abakaliki|6.32|8.11|14
Warren|42.49|-83.01|164
Dali|25.58|100.21|44
Bānkura|23.23|87.07|3|bankura
İnegol|40.08|29.51|1|inegol
Ebetsu|43.11|141.55|16
Thái Nguyên|21.59|105.85|49|thainguyen
Columbia|34|-81.03|255
Singaraja|-8.11|115.09|15
Würzburg|49.79|9.95|52|wurzburg
Randfontein|-26.18|27.7|50
Hājīpur|25.69|85.21|3|hajipur
Pervoural’sk|56.91|59.94|9|pervouralsk
Gondā City|27.13|81.95|3|gondacity
Milagro|-2.13|-79.59|86
Marg‘ilon|40.47|71.72|82|margilon
Bhuj|23.25|69.67|3
Thornton|39.87|-104.97|162
Hastings|50.86|0.57|23
Valdivia|-39.81|-73.25|36
Hindupur|13.83|77.49|3
Reggio nell'Emilia|44.7|10.63|74|reggionellemilia
Okrika|4.74|7.08|14
Birgañj|27.02|84.88|106|birganj
High Wycombe|51.63|-0.75|23|highwycombe
Carrollton|32.95|-96.89|75
Talisay|10.24|123.85|65
Hawassa|7.06|38.48|66
Idfū|24.98|32.88|21|idfu
Ibarra|0.35|-78.12|86
Midland|32|-102.08|75
Puqi|29.72|113.88|13
Tondabayashichō|34.5|135.6|16|tondabayashicho
Fujieda|34.87|138.27|16
Sandachō|34.88|135.23|16|sandacho
Shillong|25.57|91.88|3
Mīāndoāb|36.97|46.11|28|miandoab
Kislovodsk|43.91|42.72|9
Hoofddorp|52.3|4.69|155
Nzérékoré|7.76|-8.82|92|nzerekore
Pālghāt|10.77|76.65|3|palghat
Reẖovot|31.89|34.81|147|rehovot
Ankang|32.68|109.02|30
Charleston|32.78|-79.93|255
Innsbruck|47.26|11.39|96
Blitar|-8.1|112.17|15
Waco|31.55|-97.15|75
Cerro|23.11|-82.39|78
Tlemcen|34.88|-1.31|83
Kakamigahara|35.42|136.87|16
Quetzaltenango|14.83|-91.52|134
Dimitrovgrad|54.21|49.62|9
Zhalantun|48.01|122.74|87
Pindamonhangaba|-22.92|-45.46|12
Muricay|7.83|123.48|65
Sterling Heights|42.58|-83.03|164|sterlingheights
St. Catharines|43.17|-79.24|70|saintcatharines stcatharines
Ōmuta|33.03|130.45|16|omuta
Godhra|22.78|73.61|3
Shahrud|36.42|54.98|28
Dawukou|39.04|106.4|198
Bulaon|15.08|120.66|65
Punto Fijo|11.69|-70.2|61|puntofijo
Abiko|35.87|140.02|16
Kishangarh|26.59|74.85|3
Kadoma|34.74|135.57|16
Majie|25.03|102.64|44
Martapura|-3.41|114.86|15
Villeurbanne|45.77|4.88|79
Gonbad-e Kāvūs|37.25|55.17|28|gonbadekavus
Rānīganj|23.62|87.13|3|raniganj
Toowoomba|-27.56|151.95|77
Hepo|23.43|115.83|8
Iranshahr|27.2|60.68|28
Denton|33.21|-97.13|75
Lashio|22.94|97.75|38
Pīlibhīt|28.63|79.8|3|pilibhit
Miyakonojō|31.73|131.07|16|miyakonojo
Novomoskovsk|54.01|38.28|9
Buzău|45.15|26.83|91|buzau
Sapucaia|-29.83|-51.15|12
Matsubara|34.57|135.55|16
Pinsk|52.12|26.1|93
Beāwar|26.1|74.32|3|beawar
Dazhou|31.22|107.5|25
Al Bāb|36.37|37.52|97|albab
Shuangcheng|45.35|126.28|33
Isesaki|36.32|139.2|16
Abohar|30.14|74.2|3
Dąbrowa Górnicza|50.33|19.2|95|dabrowagornicza
Šiauliai|55.93|23.32|192|siauliai
Moga|30.81|75.17|3
Al Ajaylat|32.76|12.38|126|alajaylat
Nikopol|47.57|34.4|63
Cedar Rapids|42.01|-91.64|236|cedarrapids
Dongyang|29.27|120.23|32
Maicao|11.38|-72.24|22
Florencia|1.61|-75.61|22
Nablus|32.22|35.25|209
New Haven|41.31|-72.93|250|newhaven
Jiazi|22.88|116.07|8
Girardot City|4.3|-74.81|22|girardotcity
Roseville|38.75|-121.29|43
Quilpué|-33.05|-71.44|36|quilpue
Songjiang|31.04|121.21|0
La Ceiba|15.76|-86.78|140|laceiba
Jaraguá do Sul|-26.49|-49.07|12|jaraguadosul
Gainesville|29.65|-82.32|139
Sinnar|13.57|33.57|84
Masaya|11.97|-86.09|135
Visalia|36.33|-119.29|43
Relizane|35.74|0.56|83
Manzanillo|19.12|-104.34|4
Sonārgaon|23.65|90.62|10|sonargaon
Shangri-La|27.83|99.71|44|shangrila
Mostaganem|35.93|0.09|83
Sabhā|27.04|14.43|126|sabha
Tychy|50.14|18.97|95
Syevyerodonets’k|48.95|38.49|63|syevyerodonetsk
Dehri|24.9|84.18|3
Wuda|39.5|106.71|87
Kisaran|2.98|99.62|15
Gyeongsan-si|35.82|128.74|11|gyeongsansi
Baidoa|3.11|43.65|71
Mandi Bahauddin|32.59|73.49|6|mandibahauddin
Navoiy|40.08|65.38|82
Tokat|40.31|36.55|1
Bimbo|4.26|18.42|191
Deoria|26.5|83.78|3
Daitōchō|34.71|135.62|16|daitocho
Coral Springs|26.27|-80.27|139|coralsprings
Sherbrooke|45.4|-71.9|98
Ouargla|31.95|5.33|83
Acilia-Castel Fusano-Ostia Antica|41.76|12.33|74|aciliacastelfusanoostiaantica
Thousand Oaks|34.17|-118.84|43|thousandoaks
Andong|36.57|128.72|11
Tete|-16.16|33.59|121
Copiapó|-27.37|-70.33|36|copiapo
Palopo|-2.99|120.2|15
Nador|35.17|-2.93|57
Bilbays|30.42|31.56|21
Charallave|10.24|-66.86|61
Shahr-e Kord|32.33|50.86|28|shahrekord
Regensburg|49.02|12.1|52
Mino|34.83|135.47|16
Leiyang|26.4|112.86|58
Darwin|-12.46|130.84|256
Cadiz|10.95|123.29|65
Zacatecas|22.77|-102.58|4
Elizabeth|40.66|-74.21|227
Bat Yam|32.02|34.75|147|batyam
Sātkhira|22.71|89.07|10|satkhira
Palo Negro|10.17|-67.54|61|palonegro
Stamford|41.05|-73.54|250
Mogi Guaçu|-22.37|-46.95|12|mogiguacu
Arish|31.13|33.8|21
Idlib|35.93|36.63|97
Sīnah|36.81|43.04|26|sinah
Concord|37.98|-122.03|43
Kamyshin|50.1|45.42|9
Oulu|65.01|25.47|189
Hassan|13.01|76.1|3
Novocheboksarsk|56.11|47.48|9
Besançon|47.25|6.02|79|besancon
Surprise|33.63|-112.33|101
El Eulma|36.15|5.69|83|eleulma
Khardah|22.72|88.38|3
Sakakah|29.97|40.21|41
Jimma|7.67|36.83|66
Al Manāqil|14.25|32.99|84|almanaqil
Teluknaga|-6.1|106.64|15
Győr|47.68|17.64|94|gyor
Jirjā|26.34|31.89|21|jirja
Manzanillo|20.34|-77.12|78
Yavatmāl|20.39|78.13|3|yavatmal
Hālīsahar|22.93|88.42|3|halisahar
Serpukhov|54.92|37.41|9
Sirte|31.21|16.59|126
Ramat Gan|32.08|34.81|147|ramatgan
Asaka|35.8|139.6|16
Panvel|18.99|73.11|3
Muar|2.04|102.57|105
Divo|5.84|-5.36|45
Ungaran|-7.14|110.41|15
Alhambra|33.5|-112.13|101
Xuanzhou|30.95|118.76|54
Titāgarh|22.74|88.37|3|titagarh
San Nicolás de los Arroyos|-33.33|-60.21|2|sannicolasdelosarroyos
Kusatsu|35.02|135.97|16
Opole|50.67|17.93|95
Lafayette|30.22|-92.02|213
Worcester|-33.65|19.45|50
Elbląg|54.15|19.41|95|elblag
Saïda|34.83|0.15|83|saida
Sirajganj|24.46|89.71|10
Jequié|-13.86|-40.09|12|jequie
Płock|52.55|19.71|95|plock
Wałbrzych|50.77|16.28|95|walbrzych
Yevlakh|40.62|47.15|127
Wau|7.7|27.99|202
Xai-Xai|-25.05|33.64|121|xaixai
Huaihua|27.56|110|58
Amaigbo|5.79|7.84|14
Topeka|39.05|-95.68|212
Lafia|8.49|8.52|14
Jiangyou|31.77|104.72|25
Tando Allahyar|25.46|68.72|6|tandoallahyar
Surat Thani|9.14|99.33|35|suratthani
Isiro|2.77|27.62|19
Sancti Spíritus|21.93|-79.44|78|sanctispiritus
Cuddapah|14.48|78.82|3
Bettiah|26.8|84.5|3
Angren|41.02|70.14|82
Kent|47.38|-122.23|161
Pakokku|21.33|95.08|38
Murom|55.58|42.04|9
Rangkasbitung|-6.36|106.25|15
Hāthras|27.6|78.05|3|hathras
Klaten|-7.71|110.61|15
Khasavyurt|43.25|46.59|9
Neftekamsk|56.09|54.27|9
Simi Valley|34.27|-118.78|43|simivalley
Xichang|27.9|102.26|25
Cadiz|36.53|-6.29|55
Pakpattan|30.34|73.39|6
Danshui|22.8|114.47|8
Bahawalnagar|30.55|73.39|6
Ueda|36.4|138.28|16
Sogamoso|5.71|-72.93|22
East Los Angeles|34.02|-118.17|43|eastlosangeles
Lalitpur|24.69|78.42|3
Edirne|41.68|26.56|1
Jombang|-7.55|112.23|15
Songea|-10.68|35.65|69
Kolār|13.14|78.13|3|kolar
Lévis|46.8|-71.18|98|levis
Chinandega|12.63|-87.13|135
Al Jadīd|27.05|14.4|126|aljadid
Lambaré|-25.35|-57.61|104|lambare
Macheng|31.18|115.02|13
Rafaḩ|31.3|34.24|209|rafah
Ampang|3.15|101.77|105
Itapetininga|-23.59|-48.05|12
Patos de Minas|-18.58|-46.52|12|patosdeminas
Santa Clara|37.35|-121.96|43|santaclara
Paseh|-7.1|107.76|15
Murfreesboro|35.85|-86.39|170
Pangkalpinang|-2.13|106.11|15
Huicheng|23.04|116.29|8
Gashua|12.87|11.04|14
Les Cayes|18.19|-73.75|118|lescayes
Salerno|40.68|14.79|74
Watford|51.66|-0.4|23
Xiazhen|34.8|117.11|34
Torbat-e Ḩeydarīyeh|35.27|59.22|28|torbateheydariyeh
Tando Adam|25.77|68.66|6|tandoadam
‘Ajlūn|32.33|35.75|114|ajlun
Sorong|-0.88|131.26|15
Koronadal|6.5|124.85|65
Derince|40.76|29.81|1
Okinawa|26.34|127.8|16
Los Ángeles|-37.47|-72.35|36|losangeles
Haimen|23.19|116.61|8
Saint Peters|51.37|1.42|23|saintpeters stpeters
Orsha|54.51|30.42|93
Shahecheng|36.94|114.51|53
Kelowna|49.88|-119.49|183
Bragança Paulista|-22.95|-46.54|12|bragancapaulista
Bohicon|7.18|2.07|149
Beppu|33.28|131.5|16
Willemstad|12.11|-68.93|257
Soran|36.65|44.54|26
Bălţi|47.76|27.93|174|balti
Mandsaur|24.07|75.07|3
Padalarang|-6.84|107.47|15
Suining|30.51|105.57|25
Gondiā|21.46|80.19|3|gondia
Huixquilucan|19.36|-99.35|4
Semnan|35.58|53.39|28
Sloviansk|48.87|37.62|63
San Francisco de Macorís|19.3|-70.25|76|sanfranciscodemacoris
Yushu|44.8|126.53|42
Yuanlin|23.96|120.58|18
Santa Tecla|13.68|-89.28|194|santatecla
Ciudad Valles|22|-99.01|4|ciudadvalles
Guadalupe|22.75|-102.52|258
Khairpur Mir’s|27.53|68.76|6|khairpurmirs
Kashihara-shi|34.51|135.79|16|kashiharashi
Riobamba|-1.67|-78.65|86
Kokshetau|53.28|69.4|80
Gorzów Wielkopolski|52.74|15.23|95|gorzowwielkopolski
Timon|-5.09|-42.84|12
New Mirpur|33.15|73.75|6|newmirpur
Agadez|16.97|7.99|150
Targówek|52.29|21.05|95|targowek
Lecheng|25.13|113.35|8
São José dos Pinhais|-25.53|-49.21|12|saojosedospinhais
Marand|38.43|45.77|28
Rajapalaiyam|9.45|77.55|3
Orléans|47.9|1.9|79|orleans
Laiwu|36.19|117.66|34
Rustenburg|-25.67|27.24|50
Hartford|41.76|-72.69|250
Rudnyy|52.97|63.12|80
Teresópolis|-22.42|-42.98|12|teresopolis
Metz|49.12|6.17|79
Jiupu|41.07|122.95|31
Dārjiling|27.03|88.27|3|darjiling
Baoshan|46.56|131.42|33
Salvaleón de Higüey|18.62|-68.71|76|salvaleondehiguey
Polokwane|-23.9|29.47|50
Thaton|16.92|97.37|38
Potchefstroom|-26.72|27.1|50
Ciamis|-7.33|108.35|15
Lumajang|-8.13|113.22|15
Guelma|36.46|7.43|83
Hagonoy|14.83|120.73|65
Mohali|30.68|76.72|3
Uruguaiana|-29.75|-57.09|12
Pālanpur|24.17|72.44|3|palanpur
Indramayu|-6.33|108.32|15
Bordj el Kiffan|36.75|3.19|83|bordjelkiffan
Gagnoa|6.13|-5.95|45
Porto Seguro|-16.45|-39.06|12|portoseguro
Luoyang|23.16|114.27|8
Wolfsburg|52.42|10.78|52
Niihama|33.96|133.31|16
Minzhu|43.72|127.33|42
Dos Hermanas|37.28|-5.92|55|doshermanas
Pati|-6.76|111.04|15
Dam Dam|22.63|88.42|3|damdam
Alagoinhas|-12.14|-38.42|12
Az Zubayr|30.39|47.7|26|azzubayr
Hardoī|27.39|80.13|3|hardoi
San Pedro Garza García|25.66|-100.41|4|sanpedrogarzagarcia
Huangzhou|30.45|114.8|13
Sheepshead Bay|40.59|-73.94|17|sheepsheadbay
Puruliya|23.33|86.36|3
Ubon Ratchathani|15.24|104.85|35|ubonratchathani
Kisarazu|35.38|139.93|16
Virginia|-28.1|26.87|50
Brits|-25.63|27.78|50
Beylikdüzü|40.98|28.64|1|beylikduzu
Recklinghausen|51.61|7.2|52
Palhoça|-27.65|-48.67|12|palhoca
Xiulin|29.72|112.4|13
Zhoucun|36.82|117.82|34
Jiayuguan|39.81|98.29|48
Maastricht|50.85|5.69|155
Amherst|42.98|-78.8|17
Mỹ Tho|10.36|106.36|49|mytho
Tekirdağ|40.98|27.51|1|tekirdag
Victorville|34.54|-117.29|43
Aalborg|57.05|9.92|124
Barbacena|-21.23|-43.77|12
Burton upon Trent|52.81|-1.64|23|burtonupontrent
Chishtian|29.8|72.86|6
Villa Canales|14.48|-90.53|134|villacanales
Dibrugarh|27.48|94.91|3
Göttingen|51.53|9.93|52|gottingen
Durrës|41.32|19.45|215|durres
Zābol|31.03|61.49|28|zabol
Palwal|28.14|77.33|3
Nobeoka|32.58|131.67|16
Colchester|51.89|0.9|23
Nalgonda|17.05|79.27|3
Batumi|41.64|41.63|130
Mataró|41.54|2.44|55|mataro
Abilene|32.45|-99.73|75
Bhadreswar|22.82|88.34|3
Bern|46.95|7.45|220
Vejalpur|22.69|73.56|3
Stavanger|58.97|5.73|185
Payakumbuh|-0.22|100.63|15
Alberton|-26.27|28.12|50
Fujinomiya|35.22|138.62|16
Chikmagalūr|13.32|75.77|3|chikmagalur
Ekibastuz|51.72|75.32|80
San Juan|14.6|121.03|65|sanjuan
Noda|35.95|139.87|16
Braga|41.55|-8.42|196
Lianhe|47.13|129.27|33
Raigarh|21.9|83.4|3
Vallejo|38.1|-122.26|43
North Stamford|41.14|-73.54|250|northstamford
Olmaliq|40.84|69.6|82
Musoma|-1.5|33.8|69
Cachoeirinha|-29.95|-51.09|12
Yaizu|34.87|138.32|16
Tobruk|32.09|23.95|126
Berkeley|37.87|-122.27|43
Xilin Hot|43.97|116.03|87|xilinhot
Guntakal Junction|15.17|77.36|3|guntakaljunction
Fresnillo|23.18|-102.87|4
Orizaba|18.85|-97.1|4
Nakhon Si Thammarat|8.43|99.97|35|nakhonsithammarat
Heilbronn|49.14|9.22|52
Ingolstadt|48.77|11.42|52
Toyokawa|34.82|137.4|16
Fengcheng|40.45|124.07|31
Mufulira|-12.55|28.24|117
Ulm|48.4|9.99|52
Rawang|3.32|101.58|105
Karaman|37.18|33.22|1
Cambridge|43.36|-80.31|70
Włocławek|52.65|19.07|95|wloclawek
Norman|35.22|-97.44|177
Allentown|40.61|-75.49|100
Fernando de la Mora|-25.34|-57.52|104|fernandodelamora
Perugia|43.11|12.39|74
Gangāpur|26.47|76.72|3|gangapur
Zhaoyuan|37.36|120.41|34
Bangil|-7.6|112.82|15
Deoli|28.5|77.23|3
Nabatîyé et Tahta|33.38|35.48|89|nabatiyeettahta
Abbottabad|34.15|73.21|6
Orekhovo-Zuyevo|55.81|38.96|9|orekhovozuyevo
Gereida|11.28|25.14|84
Evansville|37.97|-87.56|143
Bottrop|51.52|6.93|52
Santa Rita|-7.11|-34.98|12|santarita
Maxixe|-23.86|35.35|121
Kairouan|35.68|10.1|160
Jaranwala|31.33|73.42|6
Santa Coloma de Gramenet|41.45|2.21|55|santacolomadegramenet
Leiden|52.16|4.49|155
Trois-Rivières|46.35|-72.55|98|troisrivieres
Monza|45.58|9.27|74
Modakeke|7.38|4.26|14
Silang|14.22|120.97|65
Quevedo|-1.03|-79.46|86
Nazilli|37.92|28.32|1
Lira|2.25|32.9|109
Toledo|-24.71|-53.74|12
Pforzheim|48.88|8.7|52
Dordrecht|51.81|4.67|155
Jaú|-22.3|-48.56|12|jau
Offenbach|50.1|8.77|52
Siwān|26.22|84.36|3|siwan
Columbia|38.95|-92.33|197
Settat|33|-7.62|57
Cagua|10.19|-67.46|61
Odessa|31.85|-102.37|75
Mandimba|-14.35|35.65|121
Reykjavík|64.14|-21.9|259|reykjavik
San Jose|12.35|121.07|65|sanjose
Damoh|23.83|79.44|3
Shimotoda|35.81|139.69|16
Lhasa|29.65|91.1|260
Aïn Oussera|35.45|2.91|83|ainoussera
Kokubunji|35.7|139.48|16
Pleven|43.42|24.62|125
Rimini|44.06|12.57|74
Miramar|22.36|-97.9|4
Khlong Luang|14.06|100.65|35|khlongluang
Ādilābād|19.67|78.54|3|adilabad
Fargo|46.88|-96.79|261
Iguala de la Independencia|18.35|-99.54|4|igualadelaindependencia
Sepatan|-6.12|106.58|15
Zielona Góra|51.94|15.51|95|zielonagora
Cubatão|-23.89|-46.43|12|cubatao
Maseru|-29.32|27.48|262
Srikakulam|18.3|83.9|3
Berdyansk|46.77|36.8|63
Malindi|-3.22|40.12|67
Uppal Kalan|17.41|78.56|3|uppalkalan
Eastbourne|50.77|0.28|23
Bandundu|-3.32|17.38|19
Pita Kotte|6.89|79.9|171|pitakotte
Torrejón de Ardoz|40.46|-3.47|55|torrejondeardoz
Beaumont|30.09|-94.1|75
Bama|11.52|13.69|14
Ilobu|7.84|4.49|14
Ciudad Delicias|28.19|-105.47|4|ciudaddelicias
Jetpur|21.75|70.62|3
Puning|23.31|116.17|8
Morbi|22.82|70.84|3
Guadalajara de Buga|3.9|-76.3|22|guadalajaradebuga
Nakhon Pathom|13.82|100.04|35|nakhonpathom
Uzhgorod|48.62|22.3|63
Pātan|23.85|72.13|3|patan
Sokodé|8.98|1.13|152|sokode
Tarnów|50.01|20.99|95|tarnow
Loja|-3.99|-79.2|86
Exeter|50.72|-3.53|23
Jalingo|8.89|11.36|14
Västerås|59.62|16.55|103|vasteras
Gemena|3.26|19.77|19
Achinsk|56.27|90.5|9
Shunyi|40.12|116.65|5
Rotherham|53.43|-1.36|23
Ikoma|34.68|135.7|16
Ciudad de Villa de Álvarez|19.27|-103.74|4|ciudaddevilladealvarez
Anaco|9.43|-64.46|61
Tebingtinggi|3.33|99.16|15
Tigwav|18.43|-72.87|118
Tunja|5.54|-73.37|22
Bremerhaven|53.54|8.59|52
Punta Arenas|-53.15|-70.91|36|puntaarenas
Panevėžys|55.73|24.35|192|panevezys
Pyin Oo Lwin|22.04|96.46|38|pyinoolwin
Independence|39.09|-94.42|197
Kedungwuni|-6.97|109.65|15
Ishinomaki|38.42|141.3|16
Longjing|42.77|129.42|42
Khanna|30.71|76.22|3
Calabozo|8.92|-67.43|61
Remscheid|51.18|7.19|52
Setúbal|38.52|-8.89|196|setubal
Čačak|43.89|20.35|115|cacak
Ann Arbor|42.28|-83.74|164|annarbor
Nkongsamba|4.95|9.94|110
Kindia|10.06|-12.87|92
Qingzhou|36.7|118.48|34
Botād|22.17|71.67|3|botad
Rishra|22.72|88.35|3
Pinhais|-25.44|-49.19|12
Khenchela|35.44|7.14|83
Hōfu|34.05|131.57|16|hofu
Ordu|40.98|37.89|1
Manp’o|41.15|126.29|56|manpo
Lausanne|46.52|6.63|220
El Monte|34.07|-118.03|43|elmonte
Athens|33.96|-83.38|200
Bruges|51.21|3.22|133|bruges brugge
Simões Filho|-12.78|-38.4|12|simoesfilho
Azamgarh|26.07|83.18|3
Pescara|42.46|14.2|74
Ahmadpur East|29.14|71.26|6|ahmadpureast
Varginha|-21.55|-45.43|12
Springfield|39.8|-89.64|68
Taldykorgan|45.02|78.37|80
Jaén|37.77|-3.79|55|jaen
Puno|-15.84|-70.02|20
Cheltenham|51.9|-2.08|23
Yelahanka|13.1|77.6|3
Dasha|23.11|113.44|8
Nyíregyháza|47.96|21.72|94|nyiregyhaza
Yakeshi|49.28|120.73|87
Cherkessk|44.22|42.06|9
Algeciras|36.13|-5.45|55
Gudivāda|16.44|81|3|gudivada
Digos|6.75|125.36|65
Handa|34.88|136.93|16
Sinop|-11.86|-55.5|12
Alchevs’k|48.47|38.82|63|alchevsk
Round Rock|30.51|-97.68|75|roundrock
Noginsk|55.87|38.44|9
Wilmington|34.23|-77.94|144
Cavite City|14.48|120.9|65|cavitecity
Pavlohrad|48.53|35.87|63
East Harlem|40.79|-73.94|17|eastharlem
Binzhou|37.37|118.02|34
Zoetermeer|52.06|4.49|155
Sri Jayewardenepura Kotte|6.88|79.91|171|srijayewardenepurakotte
Örebro|59.27|15.21|103|orebro
Guelph|43.55|-80.26|70
Yelets|52.62|38.5|9
Parla|40.24|-3.77|55
Batang|-6.48|110.71|15
Novo-Peredelkino|55.65|37.34|9|novoperedelkino
Baidyabāti|22.78|88.33|3|baidyabati
Okigwe|5.83|7.35|14
Lengshuijiang|27.69|111.43|58
Tianfu|37.26|122.05|34
Arvada|39.8|-105.09|162
East York|43.69|-79.33|70|eastyork
Toliara|-23.35|43.67|107
Bizerte|37.27|9.87|160
Provo|40.23|-111.66|243
Pouso Alegre|-22.23|-45.94|12|pousoalegre
Bastī|26.79|82.72|3|basti
Tuguegarao|17.62|121.72|65
Peoria|40.69|-89.59|68
Lansing|42.73|-84.56|164
Wenchang|19.62|110.75|81
Balkh|36.76|66.9|59
Lincoln|53.23|-0.54|23
Mingshui|36.72|117.5|34
Botoşani|47.75|26.67|91|botosani
Mary|37.59|61.83|156
Sóc Trăng|9.6|105.97|49|soctrang
Dunedin|-45.87|170.5|207
Balasore|21.49|86.93|3
Pamanukan|-6.28|107.81|15
Eunápolis|-16.38|-39.58|12|eunapolis
Pleiku|13.98|108|49
Downey|33.94|-118.13|43
Kingston|44.23|-76.48|70
Yuyao|30.05|121.15|32
Bergamo|45.7|9.67|74
Sawangan|-6.4|106.77|15
Dharmavaram|14.41|77.72|3
Siirt|37.93|41.94|1
Erzincan|39.74|39.49|1
Kankan|10.39|-9.31|92
Cuauhtémoc|28.41|-106.86|263|cuauhtemoc
Hotan|37.11|79.94|60
Laghouat|33.8|2.87|83
Botucatu|-22.89|-48.45|12
Māler Kotla|30.53|75.88|3|malerkotla
Navojoa|27.07|-109.44|4
Offa|8.15|4.72|14
Tobol’sk|58.2|68.25|9|tobolsk
Wardha|20.74|78.6|3
Pingshan|22.99|114.71|8
Cuito|-12.38|16.93|64
Songyuan|45.13|124.83|42
Maba|24.68|113.6|8
Jandira|-23.53|-46.9|12
Dumaguete|9.31|123.3|65
Mishima|35.12|138.92|16
Carlsbad|33.16|-117.35|43
Chorzów|50.31|18.97|95|chorzow
Luanshya|-13.14|28.42|117
Praia|14.93|-23.51|264
Elmhurst|40.74|-73.88|17
Costa Mesa|33.64|-117.92|43|costamesa
Jhunjhunūn|28.13|75.4|3|jhunjhunun
Miami Gardens|25.94|-80.25|139|miamigardens
Kitami|43.8|143.89|16
Westminster|39.84|-105.04|162
Heroica Guaymas|27.92|-110.9|4|heroicaguaymas
Chesterfield|53.25|-1.42|23
North Peoria|40.72|-89.58|68|northpeoria
Clearwater|27.97|-82.8|139
Shchelkovo|55.92|37.97|9
Fairfield|38.25|-122.04|43
Alanya|36.54|32|1
Guanabacoa|23.13|-82.3|78
Vihari|30.04|72.36|6
Guangming|45.33|122.78|42
Satara|17.69|73.99|3
Rouen|49.44|1.1|79
Haikou|24.78|102.58|44
Chanduasi|28.45|78.78|3
Nefteyugansk|61.1|72.6|9
Reutlingen|48.49|9.2|52
Bushwick|40.69|-73.92|17
Shaowu|27.34|117.48|47
Mojokerto|-7.47|112.43|15
Satu Mare|47.8|22.86|91|satumare
Thanh Hóa|19.8|105.77|49|thanhhoa
Kaiyuan|42.53|124.04|31
Kamalia|30.73|72.65|6
Guanare|9.04|-69.74|61
Gravesend|40.6|-73.97|17
Rochester|44.02|-92.47|208
Farīdpur|23.61|89.84|10|faridpur
Apopa|13.81|-89.18|194
Mothīhāri|26.65|84.92|3|mothihari
Chās|23.64|86.17|3|chas
Mazyr|52.05|29.25|93
Pudukkottai|10.38|78.82|3
Elgin|42.04|-88.28|68
Carúpano|10.67|-63.25|61|carupano
Rewāri|28.2|76.62|3|rewari
Port Blair|11.67|92.75|3|portblair
Minatitlán|18|-94.56|4|minatitlan
Esuk Oron|4.8|8.25|14|esukoron
Fürth|49.48|10.99|52|furth
Beibei|29.83|106.44|24
Temecula|33.49|-117.15|43
West Jordan|40.61|-111.94|243|westjordan
Cà Mau|9.18|105.15|49|camau
Ribeirão Pires|-23.71|-46.41|12|ribeiraopires
Douma|33.57|36.4|97
Iringa|-7.77|35.7|69
Zwolle|52.51|6.09|155
Novokuybyshevsk|53.1|49.95|9
Qūchān|37.11|58.51|28|quchan
Suriāpet|17.14|79.62|3|suriapet
Kandy|7.29|80.63|171
Bangaon|23.05|88.83|3
Inglewood|33.96|-118.35|43
Lysychans’k|48.9|38.44|63|lysychansk
Conselheiro Lafaiete|-20.66|-43.79|12|conselheirolafaiete
Chhatarpur|24.92|79.59|3
Daugavpils|55.88|26.53|154
Resende|-22.47|-44.45|12
Chelmsford|51.74|0.47|23
Masjed Soleymān|31.94|49.3|28|masjedsoleyman
Cileunyi|-6.94|107.75|15
Ashoknagar Kalyangarh|22.86|88.64|3|ashoknagarkalyangarh
Magelang|-7.47|110.22|15
Mulhouse|47.75|7.33|79
Santa Rosa|-36.62|-64.28|2|santarosa
Beau Bassin-Rose Hill|-20.23|57.47|248|beaubassinrosehill
Mbouda|5.63|10.25|110
Araucária|-25.59|-49.41|12|araucaria
Achalpur|21.26|77.51|3
Navadwīp|23.41|88.37|3|navadwip
Nsukka|6.86|7.4|14
Nguru|12.88|10.46|14
Dongtai|32.85|120.31|27
Bārsi|18.23|75.69|3|barsi
Atibaia|-23.12|-46.55|12
Várzea Paulista|-23.21|-46.83|12|varzeapaulista
Hikone|35.25|136.25|16
Encheng|22.19|112.3|8
Turhal|40.39|36.08|1
Bandar-e Anzalī|37.47|49.46|28|bandareanzali
Richardson|32.95|-96.73|75
Hadejia|12.45|10.04|14
Zhuji|29.72|120.24|32
Perpignan|42.7|2.9|79
Lowell|42.63|-71.32|167
East Independence|39.1|-94.36|197|eastindependence
Caen|49.19|-0.36|79
Yenangyaung|20.47|94.87|38
Gresham|45.5|-122.43|175
Antioch|38|-121.81|43
Manzini|-26.5|31.38|265
Cambridge|42.38|-71.11|167
Sultānpur|26.26|82.07|3|sultanpur
Tauranga|-37.69|176.17|207
High Point|35.96|-80.01|144|highpoint
Billings|45.78|-108.5|266
Manchester|43|-71.45|267
Kiryū|36.4|139.33|16|kiryu
Kresek|-6.13|106.38|15
Bender|46.83|29.48|174
Nelspruit|-25.47|30.97|50
Citeureup|-6.49|106.88|15
Garanhuns|-8.88|-36.5|12
Gabès|33.88|10.1|160|gabes
Qingnian|36.84|115.71|34
Kufa|32.05|44.44|26
Vacoas|-20.3|57.48|248
Ressano Garcia|-25.44|32|121|ressanogarcia
Noyabrsk|63.19|75.44|9
Zliten|32.47|14.57|126
Mizhou|35.99|119.4|34
Bataysk|47.14|39.75|9
Linshui|36.42|114.2|53
Hailun|47.46|126.95|33
Ambur|12.79|78.72|3
Kecskemét|46.91|19.69|94|kecskemet
Seversk|56.6|84.89|9
Lichinga|-13.31|35.24|121
Murrieta|33.55|-117.21|43
Centennial|39.58|-104.88|162
Shilong|23.11|113.85|8
Richmond|37.94|-122.35|43
Kandi|11.13|2.94|149
Corona|40.75|-73.86|17
Araruama|-22.87|-42.34|12
Tieli|46.98|128.04|33
Catanduva|-21.14|-48.97|12
Taitung City|22.76|121.14|18|taitungcity
Dongxing|45.36|130.79|33
Arzamas|55.39|43.84|9
Phalaborwa|-23.94|31.14|50
Heihe|50.24|127.49|33
Pueblo|38.25|-104.61|162
Zhaotong|27.32|103.72|44
Hoshangābād|22.75|77.73|3|hoshangabad
Larache|35.19|-6.16|57
Ijebu-Igbo|6.97|4|14|ijebuigbo
Sergiyev Posad|56.3|38.13|9|sergiyevposad
Tumbes|-3.57|-80.45|20
Livingstone|-17.84|25.85|117
San Rafael|-34.62|-68.33|2|sanrafael
Port-Gentil|-0.72|8.78|186|portgentil
Hulan|45.98|126.6|33
Matagalpa|12.93|-85.92|135
Komatsu|36.4|136.45|16
Leninsk-Kuznetsky|54.66|86.17|9|leninskkuznetsky
Zhongxiang|31.17|112.58|13
Franco da Rocha|-23.32|-46.73|12|francodarocha
Iwatsuki|35.96|139.7|16
Pearland|29.56|-95.29|75
Dehui|44.53|125.7|42
Waterbury|41.56|-73.05|250
Boulogne-Billancourt|48.84|2.24|79|boulognebillancourt
Kalisz|51.76|18.09|95
Ksar El Kebir|35|-5.9|57|ksarelkebir
Pemba|-12.97|40.52|121
Moncton|46.09|-64.8|268
Sawāi Mādhopur|26.02|76.34|3|sawaimadhopur
Uromi|6.7|6.33|14
Dharān|26.81|87.28|106|dharan
Madanapalle|13.55|78.5|3
Katumba|-9.23|33.62|69
West Covina|34.07|-117.94|43|westcovina
Enterprise|36.03|-115.24|179
Bānsbāria|22.95|88.4|3|bansbaria
Girón|7.07|-73.17|22|giron
Mopti|14.48|-4.18|112
Baghlān|36.13|68.71|59|baghlan
Cuautitlán|19.67|-99.18|4|cuautitlan
Trincomalee|8.58|81.23|171
Santiago|16.69|121.55|65
Dagenham|51.55|0.17|23
North Charleston|32.85|-79.97|255|northcharleston
Sohar|24.35|56.71|148
Nehe|48.48|124.83|33
Kyzyl|51.71|94.45|9
Cabo Frio|-22.89|-42.03|12|cabofrio
Oktyabr’skiy|54.48|53.47|9|oktyabrskiy
Tādepallegūdem|16.81|81.53|3|tadepallegudem
Banyuwangi|-8.23|114.36|15
Birnin Kebbi|12.45|4.2|14|birninkebbi
Pingliang|35.54|106.69|48
Santa Cruz|14.28|121.42|65|santacruz
Rockingham|-32.28|115.73|90
Everett|47.98|-122.2|161
An Nuhūd|12.7|28.43|84|annuhud
Atbara|17.7|33.99|84
Jiangyin|31.91|120.26|27
Bạc Liêu|9.29|105.73|49|baclieu
College Station|30.63|-96.33|75|collegestation
Palm Bay|28.03|-80.59|139|palmbay
Jalpāiguri|26.52|88.73|3|jalpaiguri
Jalai Nur|49.45|117.7|87|jalainur
Tajimi|35.32|137.13|16
Moers|51.45|6.63|52
Pompano Beach|26.24|-80.12|139|pompanobeach
Ourense|42.34|-7.86|55
Ji Paraná|-10.89|-61.95|12|jiparana
Basingstoke|51.26|-1.09|23
Bandırma|40.35|27.98|1|bandirma
Sacaba|-17.4|-66.04|108
Maidstone|51.27|0.52|23
Umm Qaşr|30.04|47.92|26|ummqasr
Butterworth|5.4|100.36|105
Shaping|22.77|112.96|8
Râmnicu Vâlcea|45.1|24.37|91|ramnicuvalcea
Alcobendas|40.55|-3.64|55
Araras|-22.36|-47.38|12
Koszalin|54.19|16.17|95
Poá|-23.53|-46.34|12|poa
Sherpur|25.02|90.02|10
Obninsk|55.1|36.61|9
Vitória de Santo Antão|-8.12|-35.29|12|vitoriadesantoantao
Shinyanga|-3.66|33.42|69
Boulder|40.01|-105.27|162
Umuarama|-23.77|-53.33|12
Koblenz|50.35|7.58|52
Siegen|50.87|8.02|52
Bharatpur|27.68|84.44|106
As Suwayq|23.85|57.44|148|assuwayq
Norwalk|33.9|-118.08|43
Vicenza|45.55|11.55|74
Reus|41.16|1.11|55
Iida|35.52|137.82|16
Ilebo|-4.33|20.59|19
Apucarana|-23.55|-51.46|12
Yên Vinh|18.67|105.67|49|yenvinh
Mitrovicë|42.88|20.87|190|mitrovice
Sutton Coldfield|52.57|-1.82|23|suttoncoldfield
Khemisset|33.82|-6.07|57
Elista|46.31|44.26|9
Taungoo|18.94|96.43|38
Bedford|52.13|-0.47|23
Ejido|8.55|-71.24|61
Al Ḩawāmidīyah|29.9|31.25|21|alhawamidiyah
Catia La Mar|10.61|-67.03|61|catialamar
Lianran|24.92|102.48|44
West Palm Beach|26.72|-80.05|139|westpalmbeach
Rayong|12.68|101.26|35
Chittaurgarh|24.89|74.62|3
Cherëmushki|55.66|37.56|9|cheremushki
Coimbra|40.21|-8.42|196
Broken Arrow|36.05|-95.79|177|brokenarrow
Daly City|37.71|-122.46|43|dalycity
Linköping|58.41|15.62|103|linkoping
Cikarang|-6.26|107.15|15
Longjiang|47.33|123.18|33
Hwado|37.65|127.31|11
Buhe|30.29|112.23|13
Pindiga|9.98|10.95|14
Namur|50.47|4.87|133
Gangāwati|15.43|76.53|3|gangawati
Yevpatoriya|45.2|33.37|63
Novotroitsk|51.2|58.33|9
Bergisch Gladbach|50.99|7.13|52|bergischgladbach
Launceston|-41.44|147.13|234
Santa Cruz do Sul|-29.72|-52.43|12|santacruzdosul
Legnica|51.21|16.16|95
Ashkelon|31.67|34.57|147
Sydney|46.14|-60.18|218
Derbent|42.07|48.29|9
Xinghua|32.94|119.83|27
Khurja|28.25|77.86|3
Mati|6.96|126.22|65
Guaratinguetá|-22.82|-45.19|12|guaratingueta
Arjawinangun|-6.65|108.41|15
Suceava|47.63|26.25|91
Aïn Beïda|35.8|7.39|83|ainbeida
Azare|11.67|10.19|14
Nantou|23.92|120.66|18
Anqiu|36.43|119.19|34
Lahad Datu|5.02|118.33|105|lahaddatu
Ponnāni|10.77|75.93|3|ponnani
Tanza|14.68|120.94|65
Mariara|10.3|-67.72|61
Bhairab Bāzār|24.05|90.98|10|bhairabbazar
Chengtangcun|35.08|117.19|34
Baraki|36.67|3.1|83
Nancy|48.68|6.18|79
Sandy Springs|33.92|-84.38|200|sandysprings
Burbank|34.18|-118.31|43
Queenstown|-31.9|26.88|50
Hòa Bình|20.82|105.34|49|hoabinh
Green Bay|44.52|-88.02|182|greenbay
Jizan|16.89|42.55|41
Texcoco de Mora|19.51|-98.88|4|texcocodemora
Santa Maria|34.95|-120.44|43|santamaria
Linhares|-19.39|-40.07|12
Araguaína|-7.19|-48.21|12|araguaina
Barnāla|30.37|75.55|3|barnala
Daxing|39.74|116.33|5
Parral|26.93|-105.67|4
Bāneh|36|45.89|28|baneh
Oldham|53.54|-2.12|23
Douliu|23.71|120.54|18
Jena|50.93|11.59|52
Wichita Falls|33.91|-98.49|75|wichitafalls
Gera|50.88|12.08|52
Badlapur|19.16|73.27|3
Al Fāw|29.97|48.47|26|alfaw
Depok|-7.76|110.43|269
Mostar|43.34|17.81|159
Lakeland|28.04|-81.95|139
Zhezqazghan|47.78|67.77|80
Honmachi|32.5|130.6|16
Tandil|-37.32|-59.13|2
Lo Prado|-33.44|-70.73|36|loprado
Pulandian|39.4|121.97|31
Helsingborg|56.05|12.69|103
Kot Addu|30.47|70.97|6|kotaddu
Bishoftu|8.75|38.98|66
Kara|9.55|1.19|152
Clovis|36.83|-119.7|43
Wuchuan|21.46|110.77|8
Yenakiyeve|48.23|38.21|63
Lewisville|33.05|-96.99|75
Abengourou|6.73|-3.5|45
Iwakuni|34.16|132.22|16
Soyībug|34.08|74.71|3|soyibug
Kiselëvsk|53.99|86.66|9|kiselevsk
Kroonstad|-27.65|27.23|50
Jishu|44.32|126.8|42
Enfield Town|51.65|-0.08|23|enfieldtown
Ed Damer|17.6|33.97|84|eddamer
Woking|51.32|-0.56|23
Dolisie|-4.2|12.67|113
Roorkee|29.87|77.89|3
Bagaha|27.1|84.09|3
Yuxi|24.36|102.54|44
Nkpor|6.15|6.83|14
Hosūr|12.74|77.83|3|hosur
Tyler|32.35|-95.3|75
Male|4.18|73.51|270
El Cajon|32.79|-116.96|43|elcajon
Gardez|33.6|69.23|59
Zhanaozen|43.34|52.86|80
Bilqās|31.21|31.36|21|bilqas
San Mateo|37.56|-122.33|43|sanmateo
Chūru|28.3|74.97|3|churu
Nagda|23.46|75.42|3
Brandon|27.94|-82.29|139
Prabumulih|-3.43|104.23|15
Phitsanulok|16.82|100.26|35
Isehara|35.4|139.31|16
Queluz|38.76|-9.25|196
Nishio|34.87|137.05|16
Vĩnh Long|10.25|105.97|49|vinhlong
Turgutlu|38.5|27.7|1
Esmeraldas|-19.76|-44.31|12
Escuintla|14.3|-90.79|134
Velikiye Luki|56.34|30.55|9|velikiyeluki
Kashipur|29.21|78.96|3
Rialto|34.11|-117.37|43
Ghazīpur|25.58|83.59|3|ghazipur
Begusarai|25.42|86.13|3
Ikere-Ekiti|7.5|5.23|14|ikereekiti
Hildesheim|52.15|9.95|52
Rantauprapat|2.1|99.83|15
Oleksandriya|48.67|33.12|63
Qurayyat|31.33|37.34|41
Portmore|17.95|-76.88|137
Palma Soriano|20.21|-75.99|78|palmasoriano
Pushkino|56.02|37.87|9
Khushāb|32.3|72.35|6|khushab
Lafiagi|8.85|5.42|14
Belawan|3.78|98.68|15
Roxas City|11.59|122.75|65|roxascity
Piatra Neamţ|46.92|26.33|91|piatraneamt
Erlangen|49.59|11.01|52
Tepexpan|19.61|-98.94|4
Davenport|41.52|-90.58|236
St Helens|53.45|-2.73|23|sainthelens sthelens
Edison|40.52|-74.41|227
Lubango|-14.92|13.49|64
Sarh|9.14|18.39|157
Dhaulpur|26.69|77.88|3
Wazirabad|32.44|74.12|6
Curicó|-34.98|-71.24|36|curico
Concepción de La Vega|19.22|-70.53|76|concepciondelavega
Shāhzādpur|24.18|89.6|10|shahzadpur
Tulancingo|20.08|-98.36|4
Bemowo|52.25|20.91|95
Hillsboro|45.52|-122.99|175
Drobeta-Turnu Severin|44.63|22.65|91|drobetaturnuseverin
Mormugao|15.39|73.81|3
Qianzhou|28.32|109.73|58
Artëm|43.36|132.19|9|artem
Birigui|-21.29|-50.34|12
Ukhta|63.57|53.68|9
Ferozepore|30.93|74.61|3
Inazawa|35.25|136.78|16
Laoag|18.2|120.6|65
Şabrātah|32.79|12.49|126|sabratah
Disūq|31.13|30.65|21|disuq
Bethal|-26.46|29.47|50
Pulong Santa Cruz|14.27|121.08|65|pulongsantacruz
Singkawang|0.91|108.98|15
Tuxtepec|18.09|-96.13|4
Gondal|21.96|70.8|3
Torrevieja|37.98|-0.68|55
Ternate|0.79|127.38|15
Milton|43.52|-79.88|70
Bontang|0.13|117.49|15
Delta|49.14|-122.91|183
Pārsābād|39.65|47.92|28|parsabad
Worcester|52.19|-2.22|23
Las Cruces|32.31|-106.78|188|lascruces
‘Ibrī|23.23|56.52|148|ibri
Dera Ismail Khan|31.83|70.9|6|deraismailkhan
Salihorsk|52.79|27.54|93
Székesfehérvár|47.19|18.41|94|szekesfehervar
Assis|-22.66|-50.41|12
Malambo|10.86|-74.77|22
South Bend|41.68|-86.25|143|southbend
Kansk|56.2|95.72|9
Argenteuil|48.95|2.25|79
Mustafakemalpaşa|40.04|28.41|1|mustafakemalpasa
Seoni|22.09|79.55|3
Dartmouth|44.67|-63.58|218
Maladzyechna|54.32|26.85|93
Jagādhri|30.17|77.3|3|jagadhri
Olomouc|49.6|17.25|123
Witten|51.44|7.35|52
Miriālgūda|16.87|79.56|3|mirialguda
Barretos|-20.56|-48.57|12
Medina Estates|5.67|-0.16|85|medinaestates
Chakwal|32.93|72.85|6
Lower Hutt|-41.22|174.92|207|lowerhutt
Colatina|-19.54|-40.63|12
Gillingham|51.39|0.55|23
Teófilo Otoni|-17.86|-41.51|12|teofilootoni
Tokuyama|34.05|131.82|16
Tonghae|37.54|129.11|11
Vanadzor|40.8|44.49|128
Tartu|58.38|26.73|211
Mokopane|-24.19|29.01|50
Salzgitter|52.16|10.42|52
Udgīr|18.39|77.12|3|udgir
Urdaneta|15.98|120.57|65
Mezhdurechensk|53.69|88.06|9
Guaíba|-30.11|-51.33|12|guaiba
Jolo|6.05|121|65
Qinzhou|21.97|108.63|145
Guarapari|-20.67|-40.5|12
Coronel Fabriciano|-19.52|-42.63|12|coronelfabriciano
Elbasan|41.11|20.08|215
Vista|33.2|-117.24|43
Navapolatsk|55.53|28.6|93
Greeley|40.42|-104.71|162
Davie|26.06|-80.23|139
Funchal|32.67|-16.93|196
Oum el Bouaghi|35.88|7.11|83|oumelbouaghi
Solikamsk|59.63|56.77|9
El Progreso|15.4|-87.8|140|elprogreso
Jamālpur|25.31|86.49|3|jamalpur
Itaguaí|-22.85|-43.78|12|itaguai
Nandurbar|21.37|74.24|3
Abū Kabīr|30.73|31.67|21|abukabir
Glazov|58.14|52.66|9
Anyama|5.49|-4.05|45
Kallithéa|37.95|23.7|168|kallithea
Narita|35.78|140.32|16
Juan Díaz|9.05|-79.45|210|juandiaz
Bendigo|-36.76|144.28|40
Grogol|-7.6|110.82|15
Izumisano|34.42|135.32|16
Itārsi|22.61|77.76|3|itarsi
Padangsidempuan|1.38|99.27|15
Qalyūb|30.18|31.21|21|qalyub
Vasco da Gama|15.4|73.82|3|vascodagama
San Angelo|31.46|-100.44|75|sanangelo
Sakata|38.92|139.85|16
Kōnan|35.33|136.87|16|konan
Chikushino-shi|33.5|130.52|16|chikushinoshi
Lianjiang|21.65|110.28|8
Linxi|39.71|118.45|53
Magangué|9.24|-74.75|22|magangue
Tiébo|14.63|-16.23|72|tiebo
Ust’-Ilimsk|58|102.66|9|ustilimsk
Renton|47.48|-122.22|161
Zonguldak|41.45|31.79|1
Kūhdasht|33.53|47.61|28|kuhdasht
Kalmunai|7.41|81.83|171
Phagwāra|31.22|75.77|3|phagwara
Trier|49.76|6.64|52
Punta Cana|18.58|-68.4|76|puntacana
Telde|27.99|-15.42|55
Rio das Ostras|-22.53|-41.95|12|riodasostras
Zhangye|38.93|100.45|48
Kangding|30|101.96|25
M’Sila|35.71|4.54|83|msila
Airoli|19.15|73|3
P’yŏngsŏng|39.25|125.87|56|pyongsong
Tagiura|32.88|13.35|126
Subotica|46.1|19.67|115
Kamianets-Podilskyi|48.68|26.59|63|kamianetspodilskyi
Roanoke|37.27|-79.94|201
Kenosha|42.58|-87.82|182
Salto|-31.38|-57.97|116
Chanthaburi|12.61|102.1|35
Clinton Township|42.59|-82.92|164|clintontownship
Columbia|39.24|-76.84|180
Erie|42.13|-80.09|100
Thunder Bay|48.38|-89.25|70|thunderbay
Burao|9.52|45.53|71
St. John's|47.56|-52.71|271|saintjohns stjohns
Portsmouth Heights|36.82|-76.37|201|portsmouthheights
Richmond Hill|40.7|-73.83|17|richmondhill
Giresun|40.92|38.39|1
Lahti|60.98|25.66|189
Alief|29.71|-95.6|75
Thimphu|27.47|89.64|272
Spring Hill|28.48|-82.53|139|springhill
Bridgetown|13.11|-59.62|273
Albany|42.65|-73.76|17
Compton|33.9|-118.22|43
Tuscaloosa|33.21|-87.57|235
League City|29.51|-95.09|75|leaguecity
Flint|43.01|-83.69|164
Guelmim|28.99|-10.06|57
Allen|33.1|-96.67|75
Dar‘ā|32.62|36.1|97|dara
Ballarat|-37.57|143.85|40
Liberec|50.77|15.06|123
Ariana|36.86|10.19|160
Jérémie|18.65|-74.12|118|jeremie
Mbarara|-0.6|30.65|109
Karabük|41.2|32.63|1|karabuk
Waterloo|43.47|-80.52|70
Turkestan|43.3|68.25|80
Târgu Jiu|45.05|23.28|91|targujiu
Mission Viejo|33.6|-117.67|43|missionviejo
Magway|20.15|94.93|38
Vacaville|38.36|-121.99|43
Yasuj|30.67|51.59|28
Ventura|34.28|-119.29|43
Bunia|1.56|30.25|19
Highlands Ranch|39.55|-104.97|162|highlandsranch
Lawton|34.61|-98.39|177
Schwerin|53.63|11.41|52
Bolu|40.74|31.61|1
Mtwara|-10.27|40.18|69
Beaverton|45.49|-122.8|175
Yên Bái|21.72|104.91|49|yenbai
Estelí|13.09|-86.35|135|esteli
South Gate|33.95|-118.21|43|southgate
Sliven|42.69|26.33|125
Koforidua|6.09|-0.26|85
Portsmouth|36.84|-76.3|201
Khōst|33.34|69.92|59|khost
Sparks|39.53|-119.75|179
České Budějovice|48.97|14.47|123|ceskebudejovice
Yola|9.21|12.48|14
Hurghada|27.26|33.81|21
Mingelchaur|40.76|47.06|127
Brockton|42.08|-71.02|167
Magadan|59.56|150.8|9
Hradec Králové|50.21|15.83|123|hradeckralove
Maribor|46.55|15.65|229
Dearborn|42.32|-83.18|164
Federal Way|47.32|-122.31|161|federalway
Lee's Summit|38.91|-94.38|197|leessummit
Santiago de Compostela|42.88|-8.55|55|santiagodecompostela
Aqaba|29.53|35.01|114
New Bedford|41.64|-70.93|167|newbedford
Spokane Valley|47.67|-117.24|161|spokanevalley
Dobrich|43.57|27.83|125
Prešov|49|21.23|205|presov
Terrebonne|45.7|-73.65|98
Fordham|40.86|-73.9|17
Livonia|42.37|-83.35|164
Roswell|34.02|-84.36|200
Orem|40.3|-111.69|243
Kırşehir|39.15|34.16|1|kirsehir
Gjakovë|42.38|20.43|190|gjakove
Yuma|32.73|-114.62|101
Ústí nad Labem|50.66|14.03|123|ustinadlabem
Lawrence|38.97|-95.24|212
The Woodlands|30.16|-95.49|75|thewoodlands
Jönköping|57.78|14.16|103|jonkoping
West Albany|42.68|-73.78|17|westalbany
Norrköping|58.59|16.18|103|norrkoping
Yakima|46.6|-120.51|161
Quincy|42.25|-71|167
Yala|6.54|101.28|35
Việt Trì|21.32|105.4|49|viettri
Ghardaïa|32.49|3.67|83|ghardaia
Flatbush|40.65|-73.96|17
Hesperia|34.43|-117.3|43
Carson|33.83|-118.28|43
Boca Raton|26.36|-80.08|139|bocaraton
Santa Monica|34.02|-118.49|43|santamonica
Galle|6.05|80.21|171
Jinja|0.44|33.2|109
Nouméa|-22.27|166.45|274|noumea
San Marcos|33.14|-117.17|43|sanmarcos
Rize|41.02|40.52|1
Plantation|26.13|-80.23|139
Ségou|13.43|-6.22|112|segou
Tulcea|45.18|28.81|91
Lynn|42.47|-70.95|167
Ratchaburi|13.54|99.82|35
Riohacha|11.54|-72.91|22
Miami Beach|25.79|-80.13|139|miamibeach
Arden-Arcade|38.6|-121.38|43|ardenarcade
Westminster|33.76|-118.01|43
Kohima|25.67|94.11|3
Longmont|40.17|-105.1|162
Ağrı|39.72|43.05|1|agri
Santa Barbara|34.42|-119.7|43|santabarbara
Nakhon Sawan|15.7|100.14|35|nakhonsawan
Redding|40.59|-122.39|43
Phan Rang-Tháp Chàm|11.56|108.99|49|phanrangthapcham
Leeuwarden|53.2|5.81|155
Macon|32.84|-83.63|200
Kasama|-10.21|31.18|117
Niğde|37.97|34.68|1|nigde
Thủ Dầu Một|10.98|106.65|49|thudaumot
Myitkyina|25.38|97.4|38
‘Amrān|15.66|43.94|88|amran
Meridian|43.61|-116.39|252
Drammen|59.74|10.2|185
San Leandro|37.72|-122.16|43|sanleandro
Klagenfurt am Wörthersee|46.62|14.31|96|klagenfurtamworthersee
Greenville|35.61|-77.37|144
Chico|39.73|-121.84|43
Harar|9.31|42.12|66
Huddinge|59.24|17.98|103
Ajax|43.85|-79.03|70
Edmond|35.65|-97.48|177
Luimneach|52.66|-8.62|131
Kanata|45.3|-75.92|70
Fort-de-France|14.6|-61.07|275|fortdefrance ftdefrance
Ancona|43.59|13.5|74
Francistown|-21.17|27.51|237
Nampa|43.54|-116.56|252
Vlorë|40.47|19.48|215|vlore
Tartouss|34.89|35.89|97
Granada|11.93|-85.96|135
Miragoâne|18.45|-73.09|118|miragoane
Hongseong|36.6|126.67|11
Sumbawanga|-7.97|31.62|69
Kuopio|62.89|27.68|189
Phuket|7.89|98.4|35
Newton|42.34|-71.21|167
Toms River|39.95|-74.2|227|tomsriver
Fall River|41.7|-71.16|167|fallriver
Pardubice|50.04|15.78|123
Carmel|39.98|-86.12|143
Asheville|35.6|-82.55|144
Norwalk|41.12|-73.41|250
Waukegan|42.36|-87.84|68
Deltona|28.9|-81.26|139
Hawthorne|33.92|-118.35|43
Târgovişte|44.93|25.46|91|targoviste
Al Bahah|20.01|41.47|41|albahah
Pakse|15.12|105.8|241
Shkodër|42.07|19.51|215|shkoder
Fort Smith|35.39|-94.4|240|fortsmith ftsmith
Suffolk|36.73|-76.58|201
Sugar Land|29.62|-95.63|75|sugarland
Osijek|45.55|18.69|158
Livermore|37.68|-121.77|43
Nashua|42.77|-71.47|267
Yozgat|39.82|34.8|1
Reading|40.34|-75.93|100
Ébolowa|2.9|11.15|110|ebolowa
Saint John|45.27|-66.06|268|saintjohn stjohn
Pickering|43.9|-79.13|70
Balkanabat|39.51|54.37|156
Çanakkale|40.16|26.41|1|canakkale
Brantford|43.13|-80.27|70
San Juan de los Morros|9.91|-67.35|61|sanjuandelosmorros
Concord|35.41|-80.58|144
Makeni|8.89|-12.04|146
Kadugli|11.01|29.72|84
Indio|33.72|-116.22|43
Rio Rancho|35.23|-106.66|188|riorancho
Enchanted Hills|35.34|-106.59|188|enchantedhills
Sandy|40.59|-111.88|243
Whittier|33.98|-118.03|43
Canarsie|40.64|-73.9|17
Koudougou|12.25|-2.36|129
Shumen|43.27|26.92|125
Kirkland|47.68|-122.21|161
Lund|55.71|13.19|103
Menifee|33.73|-117.15|43
Newport Beach|33.62|-117.93|43|newportbeach
Tracy|37.74|-121.43|43
Citrus Heights|38.71|-121.28|43|citrusheights
Malanje|-9.54|16.34|64
Bend|44.06|-121.32|175
Saatlı|39.93|48.37|127|saatli
Gao|16.27|-0.04|112
Lokossa|6.64|1.72|149
Huaraz|-9.53|-77.53|20
Canton|42.31|-83.48|164
Caguas|18.23|-66.05|206
Lehigh Acres|26.63|-81.62|139|lehighacres
Greenburgh|41.03|-73.84|17
Bitola|41.03|21.33|199
Al Farwānīyah|29.28|47.96|173|alfarwaniyah
Al Fujairah City|25.12|56.34|62|alfujairahcity
Tulcán|0.81|-77.72|86|tulcan
Bloomington|44.84|-93.3|208
Germantown|39.17|-77.27|180
Clifton|40.86|-74.16|227
Nitra|48.31|18.08|205
Duluth|46.78|-92.11|208
Champaign|40.12|-88.24|68
Žilina|49.22|18.74|205|zilina
Chipata|-13.63|32.65|117
Río Gallegos|-51.62|-69.22|2|riogallegos
Chino|34.01|-117.69|43
Alhambra|34.1|-118.13|43
Ogden|41.22|-111.97|243
Al Marj|32.49|20.83|126|almarj
Redwood City|37.49|-122.24|43|redwoodcity
Gharyan|32.17|13.02|126
Bellingham|48.76|-122.49|161
Liepāja|56.5|21.01|154|liepaja
O'Fallon|38.81|-90.7|197|ofallon
Jyväskylä|62.24|25.72|189|jyvaskyla
Thakhèk|17.41|104.83|241|thakhek
Gonaïves|19.45|-72.69|118|gonaives
Nanaimo|49.17|-123.94|183
Hoover|33.41|-86.81|235
Tlaxcala|19.32|-98.2|4
Danbury|41.39|-73.45|250
East Norwalk|41.11|-73.4|250|eastnorwalk
Edinburg|26.3|-98.16|75
Sunrise|26.13|-80.11|139
Songkhla|7.2|100.6|35
Trinidad|-14.83|-64.9|108
Trenton|40.22|-74.74|227
Santa Fe|35.69|-105.94|188|santafe
Bloomington|39.17|-86.53|143
Cicero|41.85|-87.75|68
Hemet|33.75|-116.97|43
Ouidah|6.36|2.09|149
Ahwatukee Foothills|33.34|-111.98|101|ahwatukeefoothills
Johns Creek|34.03|-84.2|200|johnscreek
Mission|26.22|-98.33|75
Mandurah|-32.53|115.72|90
Troy|42.61|-83.15|164
Buena Park|33.87|-118|43|buenapark
Umeå|63.83|20.26|103|umea
Antsiranana|-12.32|49.29|107
Amasya|40.65|35.83|1
Palm Coast|29.58|-81.21|139|palmcoast
Montego Bay|18.47|-77.92|137|montegobay
Fayetteville|36.06|-94.16|240
Sioux City|42.5|-96.4|236|siouxcity
Muş|38.73|41.48|1|mus
Lake Forest|33.65|-117.69|43|lakeforest
Pernik|42.6|23.03|125
Merced|37.3|-120.48|43
Chimaltenango|14.66|-90.82|134
Banská Bystrica|48.74|19.15|205|banskabystrica
Mādabā|31.72|35.79|114|madaba
Kilis|36.72|37.12|1
Toledo|39.86|-4.02|55
Longview|32.5|-94.74|75
Abomey|7.18|1.99|149
Bryan|30.67|-96.37|75
Niagara Falls|43.1|-79.07|70|niagarafalls
Westland|42.32|-83.4|164
Kasserine|35.17|8.84|160
Phra Nakhon Si Ayutthaya|14.35|100.58|35|phranakhonsiayutthaya
David|8.43|-82.43|210
Warwick|41.7|-71.42|244
Lakewood|33.85|-118.13|43
Sokhumi|43.01|40.99|130
Al Ḩasakah|36.5|40.75|97|alhasakah
Guaynabo|18.36|-66.11|206
Farmington Hills|42.49|-83.38|164|farmingtonhills
San Tan Valley|33.19|-111.53|101|santanvalley
Bistriţa|47.13|24.5|91|bistrita
Mount Pleasant|32.79|-79.86|255|mountpleasant mtpleasant
Gafsa|34.42|8.78|160
Reşiţa|45.3|21.89|91|resita
Cranston|41.78|-71.44|244
Largo|27.91|-82.79|139
Natitingou|10.3|1.38|149
South Suffolk|36.72|-76.59|201|southsuffolk
Avondale|33.44|-112.35|101
Atakpamé|7.53|1.13|152|atakpame
Tustin|33.75|-117.83|43
Bingöl|38.88|40.49|1|bingol
Mountain View|37.39|-122.08|43|mountainview
Napa|38.3|-122.29|43
Trento|46.07|11.12|74
Tahoua|14.89|5.27|150
Somerville|42.39|-71.1|167
Lawrence|42.71|-71.16|167
As Salţ|32.04|35.73|114|assalt
Namibe|-15.2|12.15|64
Melbourne|28.08|-80.61|139
Yambol|42.48|26.5|125
Parma|41.4|-81.72|141
New Rochelle|40.91|-73.78|17|newrochelle
Lynchburg|37.41|-79.14|201
Medford|42.33|-122.88|175
Deerfield Beach|26.32|-80.1|139|deerfieldbeach
Haskovo|41.93|25.56|125
Erdenet|49.03|104.08|142
Szombathely|47.23|16.62|94
Pleasanton|37.66|-121.87|43
Willowdale|43.77|-79.4|70
Huehuetenango|15.32|-91.47|134
Brooklyn Park|45.09|-93.36|208|brooklynpark
Goodyear|33.44|-112.36|101
Slatina|44.43|24.37|91
Catanzaro|38.88|16.6|74
Cerro de Pasco|-10.67|-76.26|20|cerrodepasco
Kennewick|46.21|-119.14|161
Tambacounda|13.77|-13.67|72
Darnah|32.77|22.64|126
San Fernando de Apure|7.89|-67.47|61|sanfernandodeapure
Zlín|49.23|17.67|123|zlin
Chiang Rai|19.91|99.83|35|chiangrai
Sagaing|21.88|95.98|38
Ceuta|35.89|-5.32|55
Mayagüez|18.2|-67.14|206|mayaguez
Alameda|37.77|-122.26|43
Town 'n' Country|28.01|-82.58|139|townncountry
Bellflower|33.88|-118.12|43
Kayes|14.45|-11.44|112
Chino Hills|33.99|-117.76|43|chinohills
Bloomington|40.48|-88.99|68
Zahlé|33.85|35.9|89|zahle
Alafaya|28.56|-81.21|139
Wa|10.06|-2.5|85
Springdale|36.19|-94.13|240
Racine|42.73|-87.78|182
Brikama|13.27|-16.65|221
Hakkâri|37.57|43.74|1|hakkari
Hammond|41.58|-87.5|143
Milpitas|37.43|-121.91|43
Kars|40.6|43.09|1
Suva|-18.14|178.44|276
Focșani|45.7|27.18|91|focsani
San Carlos|9.66|-68.58|61|sancarlos
Santa Cruz de Barahona|18.21|-71.1|76|santacruzdebarahona
Gary|41.59|-87.35|143
Scranton|41.41|-75.66|100
Baldwin Park|34.09|-117.96|43|baldwinpark
Auburn|47.31|-122.23|161
Chilliwack|49.17|-121.95|183
Damietta|31.42|31.81|21
Fishers|39.96|-86.01|143
Saint Joseph|39.77|-94.85|197|saintjoseph stjoseph
Pori|61.48|21.78|189
San Felipe|10.34|-68.74|61|sanfelipe
Luxembourg|49.61|6.13|277
Colón|9.35|-79.9|210|colon
Pharr|26.19|-98.18|75
Upland|34.1|-117.65|43
Folsom|38.68|-121.18|43
Baytown|29.74|-94.98|75
Masvingo|-20.06|30.83|102
Babahoyo|-1.8|-79.53|86
Kumanovo|42.13|21.71|199
Lae|-6.72|147|226
Repentigny|45.74|-73.45|98
Sakon Nakhon|17.16|104.15|35|sakonnakhon
Mbabane|-26.32|31.13|265
Birobidzhan|48.79|132.92|9
San Ramon|37.78|-121.98|43|sanramon
Camden|39.93|-75.12|227
Lake Charles|30.21|-93.2|213|lakecharles
Kalamazoo|42.29|-85.59|164
Fort McMurray|56.73|-111.38|132|fortmcmurray ftmcmurray
Palmerston North|-40.36|175.61|207|palmerstonnorth
Pazardzhik|42.2|24.33|125
Arlington Heights|42.09|-87.98|68|arlingtonheights
Plymouth|45.01|-93.46|208
Maymana|35.92|64.78|59
Peterborough|44.3|-78.32|70
Ciudad Choluteca|13.3|-87.19|140|ciudadcholuteca
Waterford|42.69|-83.41|164
Iğdır|39.92|44.05|1|igdir
Muan|34.99|126.48|11
Jalal-Abad|40.93|73|138|jalalabad
Nevşehir|38.63|34.71|1|nevsehir
Evanston|42.04|-87.69|68
Szolnok|47.18|20.2|94
Manteca|37.8|-121.22|43
Kendall|25.68|-80.32|139
Wyoming|42.91|-85.71|164
Kampong Chhnang|12.25|104.67|99|kampongchhnang
Loveland|40.4|-105.07|162
Cheektowaga|42.9|-78.75|17
Kings Bridge|40.88|-73.91|17|kingsbridge
Kitale|1.02|35.01|67
Pedro Juan Caballero|-22.55|-55.73|104|pedrojuancaballero
Quibdó|5.69|-76.66|22|quibdo
Dakhla|23.68|-15.96|242
Encarnación|-27.33|-55.87|104|encarnacion
Perris|33.78|-117.23|43
Haninge|59.17|18.14|103
Ben Arous|36.75|10.22|160|benarous
Bethlehem|40.63|-75.37|100
Gävle|60.67|17.14|103|gavle
Albany|31.58|-84.16|200
Keren|15.78|38.45|187
Schaumburg|42.03|-88.08|68
Al Bayḑā’|32.76|21.76|126|albayda
Gastonia|35.26|-81.19|144
Brownsville|40.66|-73.92|17
Union City|37.6|-122.02|43|unioncity
Bolingbrook|41.7|-88.07|68
Darhan|49.49|105.92|142
Newmarket|44.05|-79.47|70
Bosaso|11.28|49.18|71
Iowa City|41.66|-91.53|236|iowacity
Mackay|-21.15|149.17|77
Abéché|13.83|20.83|157|abeche
Layton|41.06|-111.97|243
Missouri City|29.62|-95.54|75|missouricity
Appleton|44.26|-88.42|182
Shelby|42.67|-83.03|164
Fort Myers|26.62|-81.84|139|fortmyers ftmyers
Boynton Beach|26.53|-80.07|139|boyntonbeach
Jonesboro|35.84|-90.7|240
Inhambane|-23.86|35.38|121
Prilep|41.35|21.56|199
Al Buraymī|24.25|55.79|148|alburaymi
Labuan|5.28|115.25|105
Red Deer|52.27|-113.8|132|reddeer
Rapid City|44.08|-103.23|246|rapidcity
Kamina|-8.74|25|19
Warner Robins|32.62|-83.63|200|warnerrobins
Melilla|35.29|-2.94|55
Rochester Hills|42.66|-83.15|164|rochesterhills
Asaba|6.2|6.73|14
Mpanda|-6.34|31.07|69
Bonao|18.94|-70.41|76
Decatur|39.84|-88.95|68
Paysandú|-32.32|-58.08|116|paysandu
Southfield|42.47|-83.22|164
Tamanrasset|22.79|5.52|83
Zugdidi|42.51|41.87|130
San Juan de la Maguana|18.81|-71.23|76|sanjuandelamaguana
Tetovo|42.01|20.97|199
Saint George|37.1|-113.58|243|saintgeorge stgeorge
New Britain|41.66|-72.78|250|newbritain
Fredrikstad|59.22|10.93|185
Franklin|35.93|-86.87|170
Nouadhibou|20.94|-17.04|169
Turlock|37.49|-120.85|43
Temple|31.1|-97.34|75
Guanajuato|21.02|-101.26|4
Apple Valley|34.5|-117.19|43|applevalley
Sarnia|42.98|-82.4|70
Nizwá|22.93|57.53|148|nizwa
Larnaca|34.92|33.62|238
Lynwood|33.93|-118.21|43
Waukesha|43.01|-88.23|182
Wilmington|39.75|-75.55|278
Canton|40.8|-81.38|141
Gulfport|30.37|-89.09|247
Borås|57.72|12.94|103|boras
Saint-Jean-sur-Richelieu|45.31|-73.26|98|saintjeansurrichelieu stjeansurrichelieu
Pawtucket|41.88|-71.38|244
Lauderhill|26.14|-80.21|139
Rock Hill|34.92|-81.03|255|rockhill
Monastir|35.78|10.83|160
Silver Spring|38.99|-77.03|180|silverspring
Khanjarah|40.6|33.62|1
Mardin|37.31|40.74|1
West Gulfport|30.4|-89.09|247|westgulfport
Blagoevgrad|42.02|23.1|125
Yalova|40.66|29.28|1
Zadar|44.12|15.23|158
Flower Mound|33.01|-97.1|75|flowermound
Bismarck|46.81|-100.78|261
Sur|22.57|59.53|148
Centreville|38.84|-77.43|201
Lafayette|40.42|-86.88|143
Passaic|40.86|-74.13|227
Muyinga|-2.85|30.34|223
Riverview|27.87|-82.33|139
Redlands|34.06|-117.18|43
Missoula|46.87|-113.99|266
Rancho Cordova|38.59|-121.3|43|ranchocordova
Bundaberg|-24.87|152.35|77
Södertälje|59.2|17.63|103|sodertalje
Alytus|54.4|24.04|192
Lelystad|52.51|5.47|155
Gaillimh|53.27|-9.05|131
Bukoba|-1.33|31.81|69
Lethbridge|49.7|-112.82|132
Mindelo|16.89|-24.98|264
Byumba|-1.58|30.07|153
Sankt Gallen|47.42|9.37|220|sanktgallen
New Braunfels|29.7|-98.12|75|newbraunfels
Tatabánya|47.58|18.39|94|tatabanya
Cherry Hill|39.93|-75.03|227|cherryhill
Kastamonu|41.38|33.78|1
Flagstaff|35.2|-111.65|101
Sunyani|7.34|-2.33|85
Şirvan|39.94|48.93|127|sirvan
Karakol|42.49|78.39|138
Muncie|40.19|-85.39|143
Maple Ridge|49.22|-122.6|183|mapleridge
Baikonur|45.62|63.32|80
Ho|6.6|0.47|85
Weston|26.1|-80.4|139
Trnava|48.38|17.59|205
Totonicapán|14.91|-91.36|134|totonicapan
Techiman|7.59|-1.94|85
Tuy Hòa|13.1|109.32|49|tuyhoa
Brossard|45.45|-73.47|98
Frederick|39.41|-77.41|180
Pasco|46.24|-119.1|161
Pittsburg|38.03|-121.88|43
Palatine|42.11|-88.03|68
Arauca|7.08|-70.76|22
Vaslui|46.63|27.73|91
North Richland Hills|32.83|-97.23|75|northrichlandhills
Union City|40.78|-74.02|227|unioncity
Kissimmee|28.3|-81.42|139
Hunedoara|45.75|22.9|91
Giurgiu|43.89|25.96|91
Walnut Creek|37.91|-122.06|43|walnutcreek
Mila|36.45|6.26|83
Kamloops|50.67|-120.32|183
Mount Vernon|40.91|-73.84|17|mountvernon mtvernon
Conroe|30.31|-95.46|75
Dothan|31.22|-85.39|235
Waterloo|42.49|-92.34|236
Maple Grove|45.07|-93.46|208|maplegrove
Framingham|42.28|-71.42|167
Bunbury|-33.33|115.64|90
Redondo Beach|33.85|-118.39|43|redondobeach
Bossier City|32.52|-93.73|213|bossiercity
Artemisa|22.82|-82.76|78
Yorba Linda|33.89|-117.81|43|yorbalinda
Garissa|-0.45|39.65|67
Woodbury|44.92|-92.96|208
Khanty-Mansiysk|61|69|9|khantymansiysk
Eau Claire|44.81|-91.5|182|eauclaire
Saraburi|14.53|100.92|35
Waldorf|38.62|-76.94|180
Kaposvár|46.37|17.8|94|kaposvar
Forest Hills|40.72|-73.85|17|foresthills
Al Khārijah|25.45|30.55|21|alkharijah
Davis|38.54|-121.74|43
Glen Burnie|39.16|-76.62|180|glenburnie
Camarillo|34.22|-119.04|43
Victoria|28.81|-97|75
Gaithersburg|39.14|-77.2|180
Chaguanas|10.52|-61.42|279
Eskilstuna|59.37|16.51|103
Jacksonville|34.75|-77.43|144
Dimbokro|6.65|-4.71|45
South San Francisco|37.65|-122.41|43|southsanfrancisco
Louga|15.62|-16.22|72
Maitland|-32.73|151.56|37
Mbaïki|3.87|17.99|191|mbaiki
Kenner|29.99|-90.24|213
Jackson Heights|40.76|-73.89|17|jacksonheights
Rockville|39.08|-77.15|180
Jackson|35.61|-88.81|170
Yuba City|39.14|-121.62|43|yubacity
Solna|59.36|18|103
Portland|43.66|-70.26|280
Palo Alto|37.44|-122.14|43|paloalto
Ambovombe|-25.18|46.09|107
Casas Adobes|32.32|-111|101|casasadobes
Marysville|48.05|-122.18|161
Trang|7.56|99.61|35
Baní|18.28|-70.33|76|bani
South Jordan|40.56|-111.93|243|southjordan
Oshkosh|44.02|-88.54|182
Savannakhet|16.57|104.76|241
North Little Rock|34.77|-92.27|240|northlittlerock
Homestead|25.47|-80.48|139
Bayside|40.77|-73.78|17
White Rock|49.02|-122.8|183|whiterock
Sault Ste. Marie|46.52|-84.33|70|saultstemarie
Bayonne|40.67|-74.11|227
Eagan|44.8|-93.17|208
Delray Beach|26.46|-80.07|139|delraybeach
Rajin|42.26|130.28|56
Veliko Tŭrnovo|43.08|25.63|125|velikoturnovo
Gabrovo|42.87|25.33|125
Burdur|37.72|30.29|1
Halmstad|56.67|12.86|103
Alba Iulia|46.07|23.58|91|albaiulia
Johnson City|36.31|-82.35|170|johnsoncity
Cabinda|-5.55|12.2|64
Calapan|13.41|121.18|65
Dale City|38.64|-77.31|201|dalecity
Cedar Park|30.51|-97.82|75|cedarpark
Rotorua|-38.14|176.25|207
Parkchester|40.84|-73.86|17
Atascocita|30|-95.18|75
Saint Cloud|45.56|-94.16|208|saintcloud stcloud
Ellicott City|39.27|-76.8|180|ellicottcity
Laguna Niguel|33.52|-117.71|43|lagunaniguel
Saint Charles|38.78|-90.48|197|saintcharles stcharles
Harlingen|26.19|-97.7|75
Panaji|15.5|73.83|3
Ioánnina|39.66|20.85|168|ioannina
Prince George|53.92|-122.75|183|princegeorge
San Clemente|33.43|-117.61|43|sanclemente
West Lynchburg|37.4|-79.18|201|westlynchburg
Framingham Center|42.3|-71.44|167|framinghamcenter
Växjö|56.88|14.81|103|vaxjo
Schenectady|42.81|-73.94|17
Békéscsaba|46.68|21.1|94|bekescsaba
Broomfield|39.92|-105.09|162
Ames|42.03|-93.62|236
Shawnee|39.04|-94.72|212
Bāzārak|35.31|69.52|59|bazarak
Qŭrghonteppa|37.83|68.78|163|qurghonteppa
Conway|35.09|-92.44|240
East Orange|40.77|-74.2|227|eastorange
Vratsa|43.21|23.56|125
Skokie|42.03|-87.73|68
Tân An|10.54|106.41|49|tanan
Nazareth|32.7|35.3|147
Nakhchivan|39.21|45.41|127
Daytona Beach|29.21|-81.02|139|daytonabeach
West Bloomfield Township|42.57|-83.38|164|westbloomfieldtownship
Tamarac|26.21|-80.25|139
El Bayadh|33.68|1.02|83|elbayadh
Rivera|-30.91|-55.55|116
Youngstown|41.1|-80.65|141
Lodi|38.13|-121.27|43
Greenville|34.85|-82.39|255
Bandar Seri Begawan|4.89|114.94|281|bandarseribegawan
Tallaght|53.29|-6.37|131
Mansfield|32.56|-97.14|75
Taloqan|36.74|69.53|59
Santa Cruz|36.97|-122.03|43|santacruz
Pico Rivera|33.98|-118.1|43|picorivera
Madera|36.96|-120.06|43
Janesville|42.68|-89.02|182
West Des Moines|41.58|-93.71|236|westdesmoines
Montebello|34.01|-118.11|43
Kangar|6.44|100.2|105
Ramla|31.93|34.87|147
Kristiansand|58.15|8|185
Cao Lãnh|10.46|105.63|49|caolanh
Georgetown|30.63|-97.68|75
Kanchanaburi|14|99.55|35
Alpharetta|34.08|-84.29|200
Lorain|41.45|-82.18|141
Bowling Green|36.99|-86.44|224|bowlinggreen
Nong Khai|17.88|102.74|35|nongkhai
Flatlands|40.62|-73.93|17
Dundalk|39.25|-76.52|180
Samut Sakhon|13.55|100.27|35|samutsakhon
Eden Prairie|44.85|-93.47|208|edenprairie
North Bergen|40.8|-74.01|227|northbergen
Kakamega|0.28|34.75|67
Florence-Graham|33.97|-118.24|43|florencegraham
Waltham|42.38|-71.24|167
Cheyenne|41.14|-104.82|282
West Hartford|41.76|-72.74|250|westhartford
Molepolole|-24.41|25.5|237
Zalău|47.2|23.05|91|zalau
Rogers|36.33|-94.12|240
Medicine Hat|50.04|-110.68|132|medicinehat
Limón|9.99|-83.04|222|limon
Sandnes|58.85|5.74|185
Carol City|25.94|-80.25|139|carolcity
Sheki|41.19|47.17|127
Encinitas|33.04|-117.29|43
Haverhill|42.78|-71.08|167
Umm Al Quwain City|25.56|55.56|62|ummalquwaincity
Jupiter|26.93|-80.09|139
Council Bluffs|41.26|-95.86|236|councilbluffs
Tataouine|32.93|10.45|160
Wellington|26.66|-80.24|139
West Coon Rapids|45.16|-93.35|208|westcoonrapids
North Miami|25.89|-80.19|139|northmiami
Singida|-4.82|34.74|69
Hamilton|39.4|-84.56|141
North Port|27.04|-82.24|139|northport
Tulare|36.21|-119.35|43
Coon Rapids|45.12|-93.29|208|coonrapids
Assen|53|6.56|155
Millcreek|40.69|-111.88|243
La Habra|33.93|-117.95|43|lahabra
Blaine|45.16|-93.23|208
Auburn|32.61|-85.48|235
Mersa Matruh|31.35|27.24|21|mersamatruh
Veszprém|47.09|17.91|94|veszprem
Lake Elsinore|33.67|-117.33|43|lakeelsinore
Zalaegerszeg|46.84|16.84|94
Bāmyān|34.82|67.83|59|bamyan
Moca|19.39|-70.53|76
Berbérati|4.26|15.79|191|berberati
Jelgava|56.65|23.71|154
Carmichael|38.62|-121.33|43
Kampong Cham|11.99|105.46|99|kampongcham
Chinhoyi|-17.37|30.2|102
Rockhampton|-23.38|150.51|77
Medenine|33.35|10.51|160
Hastings|-39.64|176.85|207
Taylor|42.24|-83.27|164
Cayenne|4.93|-52.33|283
Karlstad|59.38|13.5|103
Burnsville|44.77|-93.28|208
Monterey Park|34.06|-118.12|43|montereypark
Belize City|17.5|-88.2|284|belizecity
Castro Valley|37.69|-122.09|43|castrovalley
Irvington|40.73|-74.23|227
La Chorrera|8.88|-79.78|210|lachorrera
Rocklin|38.79|-121.24|43
Gaalkacyo|6.77|47.43|71
Tissemsilt|35.61|1.81|83
Utica|43.1|-75.23|17
Ouahigouya|13.58|-2.42|129
Malden|42.43|-71.07|167
National City|32.68|-117.1|43|nationalcity
Yopal|5.34|-72.4|22
Anuradhapura|8.31|80.41|171
Asker|59.83|10.44|185
Springfield|44.05|-123.02|175
Bethesda|38.98|-77.1|180
Norfolk County|42.83|-80.38|70|norfolkcounty
Terre Haute|39.47|-87.41|143|terrehaute
Vineland|39.49|-75.03|227
Slavonski Brod|45.16|18.02|158|slavonskibrod
San Marcos|29.88|-97.94|75|sanmarcos
Sfântu Gheorghe|45.87|25.78|91|sfantugheorghe
Brentwood|40.78|-73.25|17
Lakeville|44.65|-93.24|208
West Allis|43.02|-88.01|182|westallis
Redmond|47.67|-122.12|161
Lokoja|7.8|6.74|14
Cupertino|37.32|-122.03|43
Taylorsville|40.67|-111.94|243
Bristol|41.67|-72.95|250
Moore|35.34|-97.49|177
Gardena|33.89|-118.31|43
Petaluma|38.23|-122.64|43
Adelaide Hills|-34.91|138.71|119|adelaidehills
Grand Junction|39.06|-108.55|162|grandjunction
Banfora|10.63|-4.77|129
Casper|42.87|-106.31|282
Rowlett|32.9|-96.56|75
Laascaanood|8.48|47.36|71
La Mesa|32.77|-117.02|43|lamesa
Pine Hills|28.56|-81.45|139|pinehills
Kuwait City|29.37|47.98|173|kuwaitcity
Uíge|-7.61|15.06|64|uige
Néma|16.62|-7.26|169|nema
Bensonhurst|40.6|-73.99|17
Coney Island|40.58|-73.99|17|coneyisland
Meriden|41.54|-72.81|250
Pontiac|42.64|-83.29|164
Port Orange|29.14|-81|139|portorange
Hamden|41.4|-72.9|250
Lakewood|47.17|-122.52|161
Fountainebleau|25.77|-80.35|139
Saint Clair Shores|42.5|-82.89|164|saintclairshores stclairshores
Springfield|39.92|-83.81|141
Great Falls|47.5|-111.3|266|greatfalls
Chapel Hill|35.91|-79.06|144|chapelhill
Ferizaj|42.37|21.16|190
Drummondville|45.88|-72.48|98
Sonsonate|13.72|-89.72|194
Bến Tre|10.24|106.38|49|bentre
Mölndal|57.66|12.01|103|molndal
Huntington Park|33.98|-118.23|43|huntingtonpark
Lancaster|40.04|-76.31|100
Coconut Creek|26.25|-80.18|139|coconutcreek
Lappeenranta|61.06|28.19|189
Nelson|-41.27|173.28|207
Idaho Falls|43.47|-112.03|252|idahofalls
San Rafael|37.97|-122.53|43|sanrafael
Azua|18.45|-70.73|76
Noblesville|40.05|-86.01|143
Marietta|33.95|-84.55|200
As-Suwayda|32.71|36.57|97|assuwayda
Fairfield|41.14|-73.26|250
Owensboro|37.77|-87.11|224
Eastvale|33.96|-117.56|43
Royal Oak|42.49|-83.14|164|royaloak
Tam Kỳ|15.57|108.47|49|tamky
Brentwood|37.93|-121.7|43
Kolda|12.89|-14.94|72
Dubuque|42.5|-90.66|236
Kamphaeng Phet|16.48|99.52|35|kamphaengphet
Comayagua|14.45|-87.64|140
Brookline|42.33|-71.12|167
Novi|42.48|-83.48|164
Des Plaines|42.03|-87.88|68|desplaines
Orland Park|41.63|-87.85|68|orlandpark
Bartlett|35.2|-89.87|170
Woodland|38.68|-121.77|43
New Westminster|49.21|-122.91|183|newwestminster
Lehi|40.39|-111.85|243
White Plains|41.03|-73.76|17|whiteplains
Arcadia|34.14|-118.04|43
Reston|38.97|-77.34|201
Chaiyaphum|15.81|102.03|35
Uttaradit|17.63|100.09|35
Bondoukou|8.04|-2.8|45
Trenčín|48.89|18.04|205|trencin
Korçë|40.62|20.78|215|korce
San Andrés|12.58|-81.71|22|sanandres
Kırklareli|41.74|27.23|1|kirklareli
Ocala|29.19|-82.14|139
Nikšić|42.77|18.94|254|niksic
Rundu|-17.93|19.77|230
Täby|59.44|18.07|103|taby
South Vineland|39.45|-75.03|227|southvineland
Sanford|28.8|-81.27|139
Hải Dương|20.94|106.33|49|haiduong
Ushuaia|-54.81|-68.32|2
Bowie|38.94|-76.73|180
Port Coquitlam|49.27|-122.77|183|portcoquitlam
Kokomo|40.49|-86.13|143
Wayne|40.93|-74.28|227
Veles|41.72|21.78|199
Santee|32.84|-116.97|43
Lop Buri|14.8|100.65|35|lopburi
Düzce|40.84|31.16|1|duzce
Dublin|37.7|-121.94|43
St. Albert|53.63|-113.64|132|saintalbert stalbert
Sundsvall|62.39|17.31|103
Palm Harbor|28.08|-82.76|139|palmharbor
Trà Vinh|9.95|106.34|49|travinh
Medford|42.42|-71.11|167
Aïn Temouchent|35.3|-1.14|83|aintemouchent
Garoowe|8.4|48.48|71
Midwest City|35.45|-97.4|177|midwestcity
Margate|26.24|-80.21|139
Béja|36.73|9.18|160|beja
Villa Hayes|-25.09|-57.52|104|villahayes
South Whittier|33.95|-118.04|43|southwhittier
Tinley Park|41.57|-87.78|68|tinleypark
Pflugerville|30.44|-97.62|75
Mafraq|32.34|36.21|114
Marondera|-18.19|31.55|102
Luzern|47.05|8.31|220
Mafeteng|-29.82|27.24|262
New Brunswick|40.49|-74.45|227|newbrunswick
Vaasa|63.1|21.62|189
Grand Forks|47.93|-97.03|261|grandforks
Fountain Valley|33.71|-117.95|43|fountainvalley
Diamond Bar|34.03|-117.81|43|diamondbar
Jijiga|9.35|42.8|66
Taunton|41.9|-71.09|167
Napier|-39.49|176.91|207
Oak Lawn|41.71|-87.76|68|oaklawn
Union|40.7|-74.26|227
Ankeny|41.73|-93.61|236
Chicopee|42.15|-72.61|167
Eger|47.9|20.37|94
Puerto Barrios|15.73|-88.59|134|puertobarrios
Kaga Bandoro|6.99|19.19|191|kagabandoro
Potenza|40.64|15.81|74
Mérida|38.92|-6.34|55|merida
Nabeul|36.46|10.74|160
Pul-e Khumrī|35.94|68.72|59|pulekhumri
Berwyn|41.85|-87.79|68
Manhattan|39.18|-96.57|212
Honiara|-9.43|159.95|285
Fier|40.72|19.56|215
Kendale Lakes|25.71|-80.41|139|kendalelakes
Smyrna|33.88|-84.51|200
Dearborn Heights|42.34|-83.27|164|dearbornheights
Porterville|36.07|-119.02|43
Piscataway|40.5|-74.4|227
Doral|25.82|-80.36|139
Hendersonville|36.3|-86.62|170
Kapenguria|1.24|35.11|67
Lạng Sơn|21.85|106.76|49|langson
Bungoma|0.56|34.56|67
Chumphon|10.5|99.18|35
Rocky Mount|35.94|-77.79|144|rockymount rockymt
Corvallis|44.56|-123.26|175
Valdosta|30.83|-83.28|200
Hanford|36.33|-119.65|43
Shibirghān|36.67|65.75|59|shibirghan
Évora|38.57|-7.9|196|evora
Castle Rock|39.37|-104.86|162|castlerock
Greenwood|39.61|-86.11|143
Hempstead|40.71|-73.62|17
Novato|38.11|-122.57|43
Kettering|39.69|-84.17|141
Bellevue|41.14|-95.89|204
Maldonado|-34.9|-54.95|116
Aurora|44|-79.47|70
Shoreline|47.76|-122.34|161
Decatur|34.61|-86.98|235
San Fernando|10.28|-61.47|279|sanfernando
Paramount|33.89|-118.16|43
Beledweyne|4.74|45.2|71
Kaédi|16.15|-13.5|169|kaedi
Port Arthur|29.89|-93.94|75|portarthur
Anderson|40.11|-85.68|143
Tamiami|25.76|-80.4|139
Mangere|-36.97|174.8|207
Towson|39.4|-76.6|180
North Chicopee|42.18|-72.6|167|northchicopee
Sarasota|27.34|-82.53|139
Abancay|-13.63|-72.88|20
Kalasin|16.43|103.51|35
Sherwood Park|53.52|-113.32|132|sherwoodpark
'Ali Sabieh|11.16|42.71|178|alisabieh
Jinotega|13.09|-86|135
Saint-Jérôme|45.78|-74|98|saintjerome stjerome
Cypress Hills|40.68|-73.89|17|cypresshills
West Haven|41.27|-72.95|250|westhaven
Gorno-Altaysk|51.96|85.92|9|gornoaltaysk
Ohrid|41.12|20.8|199
Rosemead|34.08|-118.07|43
Jackson|39.78|-74.86|227
Highland|34.13|-117.21|43
San José de las Lajas|22.96|-82.15|78|sanjosedelaslajas
Mamoudzou|-12.78|45.23|286
Mount Prospect|42.07|-87.94|68|mountprospect mtprospect
Colton|34.07|-117.31|43
Kotka|60.47|26.95|189
Huacho|-11.11|-77.61|20
Carson City|39.16|-119.77|179|carsoncity
Moquegua|-17.2|-70.94|20
Pocatello|42.87|-112.45|252
Bradenton|27.5|-82.57|139
Bolgatanga|10.79|-0.85|85
Vidin|43.99|22.88|125
Weymouth|42.22|-70.94|167
Port Charlotte|26.98|-82.09|139|portcharlotte
Normal|40.51|-88.99|68
Ajaccio|41.92|8.74|79
Spring|30.08|-95.42|75
Allapattah|25.81|-80.22|139
Richland|46.29|-119.28|161
Euless|32.84|-97.08|75
Trujillo Alto|18.35|-66.01|206|trujilloalto
Aveiro|40.64|-8.65|196
Blue Springs|39.02|-94.28|197|bluesprings
East Pensacola Heights|30.43|-87.18|139|eastpensacolaheights
Jūrmala|56.97|23.77|154|jurmala
Hacienda Heights|33.99|-117.97|43|haciendaheights
Ozone Park|40.68|-73.84|17|ozonepark
Granby|45.4|-72.73|98
Briarwood|40.71|-73.82|17
Cathedral City|33.78|-116.47|43|cathedralcity
Lakewood|40.1|-74.22|227
Elyria|41.37|-82.11|141
Bắc Giang|21.27|106.19|49|bacgiang
Wheaton|41.87|-88.11|68
Commerce City|39.81|-104.93|162|commercecity
Charikar|35.01|69.17|59
Hoboken|40.74|-74.03|227
Watsonville|36.91|-121.76|43
Lake Havasu City|34.48|-114.32|101|lakehavasucity
Revere|42.41|-71.01|167
Suphan Buri|14.47|100.12|35|suphanburi
Joensuu|62.6|29.76|189
Cobán|15.47|-90.37|134|coban
Guliston|40.49|68.78|82
West New York|40.79|-74.01|227|westnewyork
Yucaipa|34.03|-117.04|43
São Tomé|0.34|6.73|287|saotome
Gilroy|37.01|-121.57|43
Pensacola|30.42|-87.22|139
Poinciana|28.14|-81.46|139
Manokwari|-0.86|134.06|15
Thái Bình|20.45|106.34|49|thaibinh
Kingsport|36.55|-82.56|170
Levittown|40.16|-74.83|100
Palm Beach Gardens|26.82|-80.14|139|palmbeachgardens
Milford|41.22|-73.06|250
Şırnak|37.51|42.45|1|sirnak
Delano|35.77|-119.25|43
West Sacramento|38.58|-121.53|43|westsacramento
Slobozia|44.56|27.36|91
Huntersville|35.41|-80.84|144
Perth Amboy|40.51|-74.27|227|perthamboy
Southaven|34.99|-90.01|247
Saint Peters|38.8|-90.63|197|saintpeters stpeters
Harrisonburg|38.45|-78.87|201
Mongu|-15.25|23.13|117
Puerto Ayacucho|5.66|-67.58|61|puertoayacucho
Peabody|42.53|-70.93|167
Bouïra|36.37|3.9|83|bouira
Lautoka|-17.62|177.45|276
Placentia|33.87|-117.87|43
Lenexa|38.95|-94.73|212
DeSoto|32.59|-96.86|75
Pursat|12.54|103.92|99
Burlington|36.1|-79.44|144
Tromsø|69.65|18.96|185|tromso
South Hill|47.14|-122.27|161|southhill
Elkhart|41.68|-85.98|143
Fredericton|45.95|-66.67|268
La Crosse|43.8|-91.24|182|lacrosse
Naryn|41.43|75.99|138
Oak Park|41.89|-87.78|68|oakpark
Aïn Defla|36.26|1.97|83|aindefla
Florissant|38.79|-90.32|197
Sammamish|47.64|-122.08|161
Hervey Bay|-25.29|152.77|77|herveybay
Wakefield|40.9|-73.85|17
Albany|44.64|-123.11|175
Sarpsborg|59.28|11.11|185
Hoffman Estates|42.04|-88.08|68|hoffmanestates
Sar-e Pul|36.22|65.93|59|sarepul
Ta Khmau|11.48|104.95|99|takhmau
Glendora|34.14|-117.87|43
Lamía|38.9|22.43|168|lamia
Busia|0.46|34.11|67
Queens Village|40.73|-73.74|17|queensvillage
Gjilan|42.46|21.47|190
Usulután|13.35|-88.45|194|usulutan
Brookhaven|33.86|-84.34|200
Levittown|40.73|-73.51|17
Sa'dah|16.94|43.76|88|sadah
Palm Desert|33.72|-116.38|43|palmdesert
Tacuarembó|-31.72|-55.98|116|tacuarembo
Joplin|37.08|-94.51|197
Karlovy Vary|50.23|12.87|123|karlovyvary
Enid|36.4|-97.88|177
Latacunga|-0.94|-78.62|86
Bonita Springs|26.34|-81.78|139|bonitasprings
Irondequoit|43.21|-77.58|17
Caldwell|43.66|-116.69|252
Minnetonka|44.91|-93.5|208
Pinellas Park|27.84|-82.7|139|pinellaspark
Battle Creek|42.32|-85.18|164|battlecreek
Maha Sarakham|16.18|103.3|35|mahasarakham
Tucupita|9.06|-62.05|61
Casa Grande|32.88|-111.76|101|casagrande
Mott Haven|40.81|-73.92|17|motthaven
The Villages|28.93|-81.96|139|thevillages
Grand Island|40.93|-98.34|204|grandisland
Jendouba|36.5|8.78|160
Grapevine|32.93|-97.08|75
Stratford|41.18|-73.13|250
Kentwood|42.87|-85.64|164
Venice|45.44|12.33|74
Coronel Oviedo|-25.44|-56.44|104|coroneloviedo
City of Milford (balance)|41.22|-73.06|250|cityofmilfordbalance
Tigard|45.43|-122.77|175
East Hartford|41.78|-72.61|250|easthartford
Apple Valley|44.73|-93.22|208|applevalley
Plainfield|40.63|-74.41|227
Leesburg|39.12|-77.56|201
Vejle|55.71|9.54|124
Séguéla|7.96|-6.67|45|seguela
Parsippany|40.86|-74.43|227
Coral Gables|25.72|-80.27|139|coralgables
Nyeri|-0.42|36.95|67
Melo|-32.37|-54.17|116
The Hammocks|25.67|-80.44|139|thehammocks
Kardzhali|41.65|25.37|125
Gostivar|41.8|20.91|199
Porirua|-41.13|174.85|207
Whangarei|-35.73|174.32|207
Buckeye|33.37|-112.58|101
Flagami|25.76|-80.32|139
Catalina Foothills|32.3|-110.92|101|catalinafoothills
Phetchabun|16.42|101.16|35
Lakewood|41.48|-81.8|141
Saint Croix|17.73|-64.75|288|saintcroix stcroix
Skien|59.21|9.61|185
Gbadolite|4.28|21|19
North La Crosse|43.85|-91.25|182|northlacrosse
Burien|47.47|-122.35|161
North Bay|46.32|-79.47|70|northbay
Logan|41.74|-111.83|243
Ma'an|30.2|35.73|114|maan
Welland|42.98|-79.25|70
Saint-Hyacinthe|45.63|-72.96|98|sainthyacinthe sthyacinthe
Olympia|47.04|-122.9|161
South Peabody|42.51|-70.95|167|southpeabody
Aliso Viejo|33.57|-117.73|43|alisoviejo
Galveston|29.3|-94.8|75
Poway|32.96|-117.04|43
Edina|44.89|-93.35|208
Buta|2.79|24.73|19
Minnetonka Mills|44.94|-93.44|208|minnetonkamills
Jihlava|49.4|15.59|123
Rustavi|41.56|44.98|130
Hpa-An|16.89|97.63|38|hpaan
Putrajaya|2.94|101.69|105
Juigalpa|12.11|-85.36|135
Stonecrest|33.71|-84.13|200
Port of Spain|10.67|-61.52|279|portofspain
Saipan|15.21|145.75|289
Moroni|-11.7|43.26|290
Gitega|-3.43|29.92|223
Apia|-13.83|-171.77|291
Tarawa|1.33|172.98|292
Port-Vila|-17.74|168.31|293|portvila
Banjul|13.45|-16.58|221
Monaco|43.73|7.42|294
Oranjestad|12.52|-70.03|295
George Town|19.29|-81.37|296|georgetown
Saint Helier|49.19|-2.1|297|sainthelier sthelier
Gibraltar|36.14|-5.35|298
Papeete|-17.54|-149.57|299
Douglas|54.15|-4.48|300
Majuro|7.09|171.38|301
Ramallah|31.9|35.2|209
Kingstown|13.16|-61.23|302
Saint John’s|17.12|-61.84|303|saintjohns stjohns
Victoria|-4.62|55.46|304
Nuku‘alofa|-21.14|-175.2|305|nukualofa
Andorra la Vella|42.51|1.52|306|andorralavella
Castries|14|-61.01|307
Charlotte Amalie|18.34|-64.93|288|charlotteamalie
Roseau|15.3|-61.39|308
Saint Peter Port|49.46|-2.54|309|saintpeterport stpeterport
Nuuk|64.18|-51.72|310
Belmopan|17.25|-88.77|284
Avarua|-21.21|-159.78|311
Tórshavn|62.01|-6.77|312|torshavn
Basseterre|17.3|-62.72|313
Pago Pago|-14.28|-170.7|314|pagopago
Basse-Terre|16|-61.73|315|basseterre
Mariehamn|60.1|19.93|316
Road Town|18.43|-64.62|317|roadtown
Saint George's|12.05|-61.75|318|saintgeorges stgeorges
Valletta|35.9|14.51|319
Saint-Pierre|46.78|-56.18|320|saintpierre stpierre
Gustavia|17.9|-62.85|321
Marigot|18.07|-63.08|322
Vaduz|47.14|9.52|323
Lobamba|-26.47|31.2|265
San Marino|43.94|12.45|324|sanmarino
Funafuti|-8.52|179.19|325
Cockburn Town|21.46|-71.14|326|cockburntown
Kralendijk|12.15|-68.27|327
Iron River|46.09|-88.64|164|ironriver
Stanley|-51.69|-57.86|328
Longyearbyen|78.22|15.65|329
The Valley|18.22|-63.06|330|thevalley
Philipsburg|18.03|-63.05|331
Mata-Utu|-13.28|-176.17|332|matautu
Yaren|-0.55|166.93|333
Hagåtña|13.48|144.75|334|hagatna
Brades|16.79|-62.21|335
Hamilton|32.29|-64.78|336
Kingston|-29.05|167.97|337
Vatican City|41.9|12.45|338|vaticancity
Jamestown|-15.94|-5.72|339
Alofi|-19.05|-169.92|340
Flying Fish Cove|-10.42|105.68|341|flyingfishcove
West Island|-12.16|96.82|342|westisland
Adamstown|-25.07|-130.1|343
Port-aux-Français|-49.35|70.22|344|portauxfrancais
Grytviken|-54.28|-36.51|345
Chasse Royale|50.43|3.95|133|chasseroyale
Cambebba|-3.62|-38.83|12
Haselbachtal|51.24|14.03|52
Burg Unter-Falkenstein|47.7|12.1|52|burgunterfalkenstein
Palikir - National Government Center|6.92|158.16|346|palikirnationalgovernmentcenter
Guam Government House|13.47|144.75|334|guamgovernmenthouse
bishopric of Perugia|43.11|12.39|74|bishopricofperugia
RMI Capitol|7.09|171.38|301|rmicapitol
Plymouth|16.71|-62.21|335
Linton Military Camp|-40.4|175.58|207|lintonmilitarycamp
Ngerulmud|7.5|134.62|347
Riverlea|-26.21|27.97|50`;
